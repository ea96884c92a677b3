{% extends "customers/subpage.html" %}
{% block title %}{{ _("Issue code") }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Issue code"), customer_path) %}
  {{ forms.radio_group(form.kind, {
    "account": _("Opens all of the customer’s services."),
    "ticket": _("For a one-time service. Ends with its last use."),
  }) }}
  <div class="ticket-only">
    {% if form.entitlement_id.choices %}
    {{ forms.field(form.entitlement_id, mark_optional=false) }}
    {% else %}
    {{ ui.notice(_("A ticket needs a one-time service that has uses left."), "warning") }}
    {% endif %}
  </div>
  {{ forms.field(form.code, spellcheck="false") }}
  {{ forms.field(form.expires_at) }}
{% endcall %}
{% endblock %}
