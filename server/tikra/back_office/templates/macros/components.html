{# A variant is "success", "warning", "error", "accent" or "neutral". #}

{# name is the id of a symbol in static/icons.svg. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ get_static_url('icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro icon_tile(name, variant="accent") -%}
<span class="icon-tile variant-{{ variant }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro badge(label, variant="neutral") -%}
<span class="badge variant-{{ variant }}">{{ label }}</span>
{%- endmacro %}

{% macro breadcrumb(href, label) -%}
<a href="{{ href }}">{{ label }}</a><span aria-hidden="true">›</span>
{%- endmacro %}

{% macro button_link(href, label, icon_name=none, primary=false) -%}
<a class="button{{ ' button-primary' if primary }}" href="{{ href }}">{{ icon(icon_name) if icon_name }}{{ label }}</a>
{%- endmacro %}

{# level is "success", "info", "warning" or "error". #}
{% macro notice(message, level="info") %}
<div class="notice variant-{{ 'accent' if level == 'info' else level }}" role="{{ 'alert' if level == 'error' else 'status' }}">
  {{ icon(level ~ "-bold") }}
  <p>{{ message }}</p>
</div>
{% endmacro %}

{# The body of a call block holds the next step, usually a button. #}
{% macro empty_state(icon_name, title, text) %}
<div class="empty-state">
  {{ icon_tile(icon_name) }}
  <p class="empty-state-title">{{ title }}</p>
  <p class="secondary">{{ text }}</p>
  {{ caller() if caller is defined }}
</div>
{% endmacro %}

{# Belongs in a <div class="statistics">. #}
{% macro statistic(label, value, icon_name, variant, href=none) %}
<{{ "a" if href else "div" }} class="card statistic"{{ {"href": href} | xmlattr }}>
  <span><span class="statistic-label">{{ label }}</span> <strong>{{ value }}</strong></span>
  {{ icon_tile(icon_name, variant) }}
</{{ "a" if href else "div" }}>
{% endmacro %}

{# rows is a list of (label, value). #}
{% macro description_list(rows) %}
<dl class="description-list">
  {% for label, value in rows %}
  <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}
