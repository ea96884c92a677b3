{% extends "layouts/page.html" %}
{% import "macros/redemptions.html" as redemptions with context %}
{% block title %}{{ _("Redemptions") }}{% endblock %}
{% block subtitle %}{{ _("Newest first") }} · {{ organisation.timezone | replace("_", " ") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ get_static_url('css/filters.css') }}">{% endblock %}

{% block actions %}
{% if records.items %}
{{ ui.button_link("/back-office/redemptions/export?" ~ request.url.remove_query_params("page").query, _("Export CSV"), "download") }}
{% endif %}
{% endblock %}

{% block content %}
{{ forms.filters(form) }}
<section class="card">
  {% if records.items %}
  {{ redemptions.table(records.items) }}
  {% elif request.query_params %}
  {{ ui.empty_state("filter", _("Nothing matches these filters"), _("Widen the dates or clear a filter.")) }}
  {% else %}
  {{ ui.empty_state("redemptions", _("No redemptions yet"), _("They appear here as soon as staff redeem a service in the app.")) }}
  {% endif %}
  {{ tables.pagination(records) }}
</section>
{% endblock %}
