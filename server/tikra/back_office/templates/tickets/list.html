{% extends "tickets/layout.html" %}
{% from "tickets/status.html" import batch_badge %}
{% block title %}{{ _("Tickets") }}{% endblock %}
{% block subtitle %}{{ _("Printed tickets for customers who have no account") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/tickets/new", _("Issue tickets"), "add", primary=true) }}{% endblock %}

{% block content %}
<section class="card">
  {% if usages.items %}
  {% call tables.table([_("Batch"), _("Service"), _("Used tickets"), _("Issue date"), _("Valid until"), _("Status")], has_actions=false) %}
    {% for usage in usages.items %}
    {% set batch = usage.batch %}
    {% set used_count = usage.status_counts["used"] %}
    <tr class="linked-row">
      <td class="cell-title">
        <a class="nowrap" href="/back-office/tickets/{{ batch.id }}">{{ _("Batch %(number)s", number=batch.number) }}</a>
        {% if batch.note %}
        <span class="cell-note">{{ batch.note }}</span>
        {% endif %}
      </td>
      <td class="cell-line">{{ translator.get_service_name(batch) }}</td>
      <td class="batch-usage" data-label="{{ _('Used tickets') }}">
        <progress class="progress" value="{{ used_count }}" max="{{ batch.ticket_count }}" aria-hidden="true"></progress>
        {{ _("%(count)s of %(total)s", count=translator.format_number(used_count), total=translator.format_number(batch.ticket_count)) }}
      </td>
      <td class="nowrap" data-label="{{ _('Issue date') }}">{{ translator.format_local_date(batch.created_at) }}</td>
      <td class="nowrap" data-label="{{ _('Valid until') }}">{{ translator.format_end_date(batch.valid_until) }}</td>
      <td class="cell-status">{{ batch_badge(usage) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("ticket", _("No tickets yet"), _("Issue a batch for a one-time service and print it on A4 paper. Staff scan each ticket like any other code.")) }}
  {% endif %}
  {{ tables.pagination(usages) }}
</section>
{% endblock %}
