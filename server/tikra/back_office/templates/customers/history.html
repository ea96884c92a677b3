{% import "macros/redemptions.html" as redemptions with context %}

<section class="card" id="history">
  <h2 class="card-header">{{ _("History") }}</h2>
  {% if history.items %}
  {% call tables.table([_("When"), _("Service"), _("Site")]) %}
    {% for record in history.items %}
    <tr>
      <td class="nowrap">{{ translator.format_timestamp(record.redemption.created_at, now) }}</td>
      <td class="cell-title">
        {{ translator.get_service_name(record.redemption) }}
        {{ redemptions.status_badge(record.redemption) if record.redemption.status != "redeemed" }}
      </td>
      <td>{{ record.site.name }}</td>
      <td class="cell-actions">{{ redemptions.action_link(record.redemption) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("clock", _("No redemptions yet"), _("They appear here as soon as staff redeem a service in the app.")) }}
  {% endif %}
  {{ tables.pagination(history) }}
</section>
