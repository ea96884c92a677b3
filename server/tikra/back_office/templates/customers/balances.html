{% macro status_badge(balance) %}
{% if balance.rejection_code is none %}
{{ ui.badge(_("Active"), "success") }}
{% elif balance.rejection_code == "NOT_YET_VALID" %}
{{ ui.badge(_("Starts %(date)s", date=translator.format_local_date(balance.entitlement.valid_from)), "accent") }}
{% elif balance.rejection_code == "SUSPENDED" %}
{{ ui.badge(_("Suspended"), "warning") }}
{% else %}
{{ ui.badge(_("Expired") if balance.rejection_code == "EXPIRED" else _("Used up")) }}
{% endif %}
{% endmacro %}

<section class="card" id="balances">
  <h2 class="card-header">{{ _("Services and subscriptions") }}</h2>
  {% if balances.items %}
  {% call tables.table([_("Service"), _("Type"), _("Balance"), _("Valid until"), _("Status")]) %}
    {% for balance in balances.items %}
    {% set entitlement = balance.entitlement %}
    {% set path = "/back-office/entitlements/" ~ entitlement.id %}
    {% set use_limit = entitlement.total_uses or entitlement.period_uses %}
    <tr>
      <td class="cell-title">{{ translator.get_service_name(entitlement) }}</td>
      <td class="cell-line">{{ _(labels.ENTITLEMENT_KINDS[entitlement.kind]) }}</td>
      <td class="cell-line">
        <div class="balance{{ ' balance-unavailable' if balance.rejection_code }}">
          <progress class="progress" value="{{ balance.remaining_uses if use_limit else 1 }}" max="{{ use_limit or 1 }}" aria-hidden="true"></progress>
          {% if use_limit %}
          <span>{{ _("%(remaining)s of %(total)s", remaining=translator.format_number(balance.remaining_uses), total=translator.format_number(use_limit)) }}</span>
          {% if balance.period.end < entitlement.valid_until %}
          <span class="cell-note">{{ _("renews %(date)s", date=translator.format_local_date(balance.period.end)) }}</span>
          {% endif %}
          {% else %}
          <span>{{ _("Unlimited") }}</span>
          {% endif %}
        </div>
      </td>
      <td class="nowrap" data-label="{{ _('Valid until') }}">{{ translator.format_end_date(entitlement.valid_until) }}</td>
      <td class="cell-status">{{ status_badge(balance) }}</td>
      <td class="cell-actions">
        {% if balance.status != "exhausted" %}
        <a class="link" href="{{ path }}/extend">{{ _("Extend") }}</a>
        {% endif %}
        {% if balance.status == "active" %}
        {{ forms.post_button(path ~ "/suspend", _("Suspend")) }}
        {% elif balance.status == "suspended" %}
        {{ forms.post_button(path ~ "/resume", _("Resume")) }}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("services", _("No services yet"), _("Add what this customer has bought, so that staff can redeem it.")) }}
  {% endif %}
  {{ tables.pagination(balances, "balances_page") }}
</section>
