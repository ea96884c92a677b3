{% extends "layouts/page.html" %}
{% block title %}{{ _("Customers") }}{% endblock %}
{% block subtitle %}{{ _("Search results") if search_text else _("Newest first") }}{% endblock %}

{% block actions %}
{{ forms.search(search_text) }}
{{ ui.button_link("/back-office/customers/new", _("Add customer"), "add", primary=true) }}
{% endblock %}

{% block content %}
{% if code %}
{% set message %}
{{ _("This is also a customer’s code.") }}
<a href="/back-office/customers/{{ code.customer_id }}#code-{{ code.id }}">{{ _("Open that customer") }}</a>
{% endset %}
{{ ui.notice(message) }}
{% endif %}
<section class="card">
  {% if customers.items %}
  {% call tables.table([_("Customer ID"), _("Services"), _("Last redemption"), _("Added")], has_actions=false) %}
    {% for customer, entitlement, entitlement_count, last_redeemed_at in customers.items %}
    <tr class="linked-row">
      <td class="cell-title"><a href="/back-office/customers/{{ customer.id }}">{{ customer.external_id }}</a></td>
      <td class="cell-line">
        {% if entitlement %}
        {{ translator.get_service_name(entitlement) }}
        {{ ui.badge("+%d" | format(entitlement_count - 1)) if entitlement_count > 1 }}
        {% else %}
        <span class="secondary">{{ _("No services yet") }}</span>
        {% endif %}
      </td>
      <td data-label="{{ _('Last redemption') }}">
        {% if last_redeemed_at %}
        {{ translator.format_timestamp(last_redeemed_at, now) }}
        {% else %}
        <span class="secondary">{{ _("None") }}</span>
        {% endif %}
      </td>
      <td data-label="{{ _('Added') }}">{{ translator.format_local_date(customer.created_at) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% elif search_text %}
  {% call ui.empty_state("search", _("Nothing found"), _("Enter a whole code, or the beginning of a customer ID.")) %}
    {{ ui.button_link("/back-office/customers", _("Show all customers")) }}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("customers", _("No customers yet"), _("Add one here, import a file, or send purchases through the integration API.")) %}
    {{ ui.button_link("/back-office/imports", _("Import a file"), "upload") }}
  {% endcall %}
  {% endif %}
  {{ tables.pagination(customers) if not code }}
</section>
{% endblock %}
