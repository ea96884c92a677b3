{% extends "tickets/layout.html" %}
{% from "tickets/status.html" import STATUSES, batch_badge, ticket_badge %}
{% set batch = usage.batch %}
{% set batch_path = "/back-office/tickets/" ~ batch.id %}
{% block title %}{{ _("Batch %(number)s", number=batch.number) }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/tickets", _("Tickets")) }}{% endblock %}
{% block subtitle %}{{ [translator.get_service_name(batch), batch.note] | select | join(" · ") }}{% endblock %}

{% block actions %}
{% if not batch.revoked_at %}
{{ forms.confirm_button(
  batch_path ~ "/revoke",
  _("Revoke batch"),
  _("Revoke batch %(number)s?", number=batch.number),
  _("Every ticket in it stops working at once, including those that customers already hold. This cannot be undone."),
  _("Revoke batch"),
  class="button",
) }}
{% endif %}
{% endblock %}

{% block content %}
<div class="statistics batch-statistics">
  {% for status, style in STATUSES.items() if usage.status_counts[status] or status in ["unused", "used", "revoked"] %}
  {{ ui.statistic(style.total_label, translator.format_number(usage.status_counts[status]), style.icon, style.variant) }}
  {% endfor %}
</div>

<div class="columns batch-columns">
  <div class="stack">
    {% include "tickets/print_card.html" %}
    <section class="card">
      <div class="card-header"><h2>{{ _("Batch details") }}</h2>{{ batch_badge(usage) }}</div>
      {{ ui.description_list([
        (_("Number of tickets"), translator.format_number(batch.ticket_count)),
        (_("Uses per ticket"), translator.format_number(batch.uses_per_ticket)),
        (_("Valid from"), translator.format_local_date(batch.valid_from)),
        (_("Valid until"), translator.format_end_date(batch.valid_until)),
        (_("Issue date"), translator.format_timestamp(batch.created_at, now)),
      ] + ([(_("Revocation date"), translator.format_timestamp(batch.revoked_at, now))] if batch.revoked_at else [])) }}
    </section>
  </div>

  <section class="card">
    <div class="card-header"><h2>{{ _("Tickets") }}</h2></div>
    {% call tables.table([_("Ticket"), _("Code"), _("Redeemed"), _("Status")], has_actions=false) %}
      {% for ticket in tickets.items %}
      {% set entitlement = ticket.entitlement %}
      <tr>
        <td class="cell-title"><a class="link ticket-number" href="/back-office/customers/{{ entitlement.customer_id }}">{{ ticket.serial_number }}</a></td>
        <td><code class="nowrap">{{ format_code(ticket.code.code) }}</code></td>
        <td class="nowrap" data-label="{{ _('Redeemed') }}">{{ _("%(count)s of %(total)s", count=translator.format_number(entitlement.used_count), total=translator.format_number(entitlement.total_uses)) }}</td>
        <td class="cell-status">{{ ticket_badge(ticket.status) }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
    {{ tables.pagination(tickets) }}
  </section>
</div>
{% endblock %}
