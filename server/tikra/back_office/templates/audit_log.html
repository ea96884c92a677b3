{% extends "layouts/page.html" %}
{% block title %}{{ _("Audit log") }}{% endblock %}
{% block subtitle %}{{ _("Who changed what, and when") }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ get_static_url('css/filters.css') }}">
<link rel="stylesheet" href="{{ get_static_url('css/auditLog.css') }}">
{% endblock %}

{% macro strong(text) %}<strong>{{ text }}</strong>{% endmacro %}

{% macro actor_name(event) %}
{% if event.actor_kind == "api_key" %}
{{ _("API key %(name)s", name=strong(event.actor_name)) }}
{% else %}
{{ strong(_("A server command") if event.actor_kind == "command" else event.actor_name) }}
{% endif %}
{% endmacro %}

{% macro subject_name(event) -%}
{% set is_service = event.action.startswith(("service", "entitlement", "redemption")) %}
{{ strong(service_names.get(event.subject_name, event.subject_name) if is_service else event.subject_name) }}
{%- endmacro %}

{% macro customer_link(customer) -%}
<a href="/back-office/customers/{{ customer.id }}">{{ customer.external_id }}</a>
{%- endmacro %}

{% block content %}
{{ forms.filters(form) }}
<section class="card">
  {% if records.items %}
  <ol class="audit-events">
    {% for event, customer in records.items %}
    <li>
      {{ ui.icon_tile({"administrator": "account", "api_key": "key", "command": "settings"}[event.actor_kind], "accent" if event.actor_kind == "administrator" else "neutral") }}
      <div class="audit-text">
        <p class="audit-sentence">{{ _(sentences[event.action], actor=actor_name(event), subject=subject_name(event), customer=customer and customer_link(customer)) }}</p>
        {% for detail in describe_details(event) %}
        <p class="audit-detail">
          {{ detail.label }}:
          {% if detail.old_value is not none %}{{ detail.old_value }} →{% endif %}
          <span>{{ detail.value }}</span>
        </p>
        {% endfor %}
      </div>
      <time datetime="{{ event.created_at.isoformat('T', 'seconds') }}">{{ translator.format_timestamp(event.created_at, now) }}</time>
    </li>
    {% endfor %}
  </ol>
  {% else %}
  {{ ui.empty_state("filter", _("Nothing matches these filters"), _("Widen the dates or clear a filter.")) }}
  {% endif %}
  {{ tables.pagination(records) }}
</section>
{% endblock %}
