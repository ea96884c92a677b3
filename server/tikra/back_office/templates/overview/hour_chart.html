{# The bars are SVG, because the content security policy forbids a height in a style attribute. #}
{% set max_count = chart_hours | map(attribute="redeemed_count") | max %}
{% set current_hour = chart_hours | selectattr("start", "le", now) | list | last %}
<ol class="hour-chart">
  {% for hour in chart_hours %}
  {% set count = translator.format_number(hour.redeemed_count) %}
  {% set height = [2, (84 * hour.redeemed_count / max_count) | round(1)] | max %}
  <li class="{{ 'current-hour' if hour == current_hour }} {{ 'peak-hour' if hour == chart_hours | max(attribute='redeemed_count') }}">
    <svg aria-hidden="true">
      <rect class="{{ 'empty-bar' if not hour.redeemed_count }}" y="{{ 100 - height }}%" width="100%" height="{{ height }}%" rx="{{ [7, height * 0.7] | min }}"/>
      {% if hour.redeemed_count %}
      <text x="50%" y="{{ 100 - height }}%" dy="-8">{{ count }}</text>
      {% endif %}
    </svg>
    <span class="hour-label" aria-hidden="true">{{ translator.format_time(hour.start) }}</span>
    <span class="visually-hidden">{{ translator.format_time(hour.start) }}: {{ count }}</span>
  </li>
  {% endfor %}
</ol>
