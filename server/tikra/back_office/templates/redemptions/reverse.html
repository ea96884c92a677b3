{% extends "layouts/page.html" %}
{% import "macros/redemptions.html" as redemptions with context %}
{% set redemption = record.redemption %}
{% set is_reversible = redemption.status == "redeemed" %}
{% block title %}{{ _("Reverse this redemption?") if is_reversible else _("Redemption") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/redemptions", _("Redemptions")) }}{% endblock %}

{% block content %}
{% set rows = [
  (_("Service"), translator.get_service_name(redemption)),
  (_("Customer"), record.customer.external_id),
  (_("When"), translator.format_timestamp(redemption.created_at, now)),
  (_("Staff"), record.operator.display_name),
  (_("Site"), record.site.name),
  (_("Status"), redemptions.status_badge(redemption)),
] %}
{% if is_reversible %}
{% call forms.card(form, _("Reverse redemption"), return_path, destructive=true) %}
  {{ ui.description_list(rows) }}
  {% if is_current_period and has_expired %}
  {{ ui.notice(_("This service has expired. Extend it too, or the customer cannot redeem the returned use. A reversal cannot be undone."), "warning") }}
  {% elif is_current_period %}
  {{ ui.notice(_("The customer gets this use back. A reversal cannot be undone.")) }}
  {% else %}
  {{ ui.notice(_("This use belongs to a period that has ended, so the current balance will not change. A reversal cannot be undone."), "warning") }}
  {% endif %}
  {{ forms.field(form.reason, autofocus=true) }}
{% endcall %}
{% else %}
<section class="card form">
  {% for message in form.form_errors %}
  {{ ui.notice(message, "error") }}
  {% endfor %}
  {% set reversal_rows = [
    (_("Reversed at"), translator.format_timestamp(redemption.reversed_at, now)),
    (_("Reason"), redemption.reversal_reason),
  ] if redemption.reversed_at else [] %}
  {{ ui.description_list(rows + reversal_rows) }}
  <div class="form-actions">{{ ui.button_link(return_path, _("Go back")) }}</div>
</section>
{% endif %}
{% endblock %}
