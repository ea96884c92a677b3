{% import "macros/components.html" as ui %}
{% import "macros/tables.html" as tables %}

{% macro status_badge(redemption) %}
{% set label = _(labels.REDEMPTION_STATUSES[redemption.status]) %}
{% if redemption.error_code %}
{{ ui.badge(label ~ " · " ~ _(labels.REJECTION_REASONS[redemption.error_code]), "error") }}
{% else %}
{{ ui.badge(label, "neutral" if redemption.reversed_at else "success") }}
{% endif %}
{% endmacro %}

{% macro action_link(redemption) %}
{% if redemption.status != "rejected" %}
<a class="link{{ ' secondary-link' if redemption.reversed_at }}" href="/back-office/redemptions/{{ redemption.id }}/reverse?{{ {'next': current_path} | urlencode }}">
  {{- _("Details") if redemption.reversed_at else _("Reverse") -}}
</a>
{% endif %}
{% endmacro %}

{# Times from day_start on are displayed without their day. #}
{% macro table(records, day_start=none) %}
{% call tables.table([_("Time"), _("Service"), _("Customer"), _("Staff"), _("Site"), _("Status")]) %}
  {% for redemption, customer, operator, site in records %}
  <tr data-redemption-id="{{ redemption.id }}">
    <td class="nowrap">
      {% if day_start and redemption.created_at >= day_start %}
      {{ translator.format_time(redemption.created_at) }}
      {% else %}
      {{ translator.format_timestamp(redemption.created_at, now) }}
      {% endif %}
    </td>
    <td class="cell-title">{{ translator.get_service_name(redemption) }}</td>
    <td><a class="identifier" href="/back-office/customers/{{ customer.id }}">{{ customer.external_id }}</a></td>
    <td>{{ operator.display_name }}</td>
    <td>{{ site.name }}</td>
    <td class="cell-status">{{ status_badge(redemption) }}</td>
    <td class="cell-actions">{{ action_link(redemption) }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}
