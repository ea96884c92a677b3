{% extends "layouts/page.html" %}
{% set customer_path = "/back-office/customers/" ~ customer.id %}
{% block title %}{{ customer.external_id }}{% endblock %}
{% block subtitle %}{{ _("Staff see “Client %(label)s”", label=customer.label) }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/customers", _("Customers")) }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ get_static_url('css/customer.css') }}">{% endblock %}

{% block actions %}
{{ ui.button_link(customer_path ~ "/codes/new", _("Issue code"), "code") }}
{{ ui.button_link(customer_path ~ "/entitlements/new", _("Add service"), "add", primary=true) }}
{% endblock %}

{% block content %}
{% include "customers/balances.html" %}
<div class="columns customer-columns">
  {% include "customers/codes.html" %}
  {% include "customers/history.html" %}
</div>
{% endblock %}
