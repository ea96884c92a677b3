{% extends "imports/layout.html" %}
{% block title %}{{ purchase_import.file_name }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/imports", _("Import")) }}{% endblock %}
{% block subtitle %}{{ translator.format_timestamp(purchase_import.created_at, now) }} · {{ purchase_import.uploaded_by }}{% endblock %}

{% block content %}
<section class="card">
  {% block summary required %}{% endblock %}
  {% if purchase_import.ignored_headers %}
  <p class="import-ignored-columns secondary">
    {{ ui.icon("eye-slash") }}
    {{ _("Ignored columns: %(headers)s.", headers=purchase_import.ignored_headers | join(", ")) }}
  </p>
  {% endif %}
</section>
{% block rows required %}{% endblock %}
{% endblock %}
