{% extends "layouts/page.html" %}
{% block title %}{{ _("New customer") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/customers", _("Customers")) }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Add customer"), "/back-office/customers") %}
  {{ forms.field(form.external_id, autofocus=true) }}
  {{ forms.checkbox(form.with_code) }}
{% endcall %}
{% endblock %}
