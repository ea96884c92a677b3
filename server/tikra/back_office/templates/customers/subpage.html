{# A form that belongs to one customer. #}
{% extends "layouts/page.html" %}
{% set current_section = "customers" %}
{% set customer_path = "/back-office/customers/" ~ customer.id %}

{% block breadcrumbs %}
{{ ui.breadcrumb("/back-office/customers", _("Customers")) }}
{{ ui.breadcrumb(customer_path, customer.external_id) }}
{% endblock %}
