{% extends "layouts/page.html" %}
{% block title %}{{ _("Issue tickets") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/tickets", _("Tickets")) }}{% endblock %}
{% block subtitle %}{{ _("Each ticket gets its own code and balance") }}{% endblock %}

{% block content %}
{% if form.preset_id.choices %}
{% call forms.card(form, _("Issue tickets"), "/back-office/tickets") %}
  {{ forms.radio_group(form.preset_id, descriptions) }}
  <div class="form-row">
    {{ forms.field(form.ticket_count, type="text", inputmode="numeric") }}
    {{ forms.field(form.uses, type="text", inputmode="numeric") }}
  </div>
  <div class="form-row">
    {{ forms.field(form.valid_from) }}
    {{ forms.field(form.valid_until) }}
  </div>
  {{ forms.field(form.note) }}
{% endcall %}
{% else %}
<section class="card">
  {% call ui.empty_state("services", _("No one-time services yet"), _("Tickets are issued for a one-time service from your catalogue. Add one first.")) %}
    {{ ui.button_link("/back-office/services/new", _("Add service"), "add", primary=true) }}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
