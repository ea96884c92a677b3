{% extends "customers/subpage.html" %}
{% block title %}{{ _("Issue code") }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Issue code"), customer_path) %}
  {{ forms.radio_group(form.kind, {
    "account": _("A card that lasts across all purchases."),
    "ticket": _("Opens the account until its service is used up."),
  }) }}
  <div class="ticket-only">
    {% if form.entitlement_id.choices %}
    {{ forms.field(form.entitlement_id, mark_optional=false) }}
    {% else %}
    {{ ui.notice(_("A ticket needs a one-time service that has uses left."), "warning") }}
    {% endif %}
  </div>
  {{ forms.field(form.expires_at) }}
  {# Last, because a scanner ends with Enter, which submits the form. #}
  {{ forms.field(form.code, spellcheck="false") }}
{% endcall %}
{% endblock %}
