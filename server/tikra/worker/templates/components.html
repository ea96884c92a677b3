{# Many mail clients support only tables and inline styles. The classes select dark colours. #}

{% macro render_total(label, value, color) %}
  <td class="card" width="49%" valign="bottom" data-total style="padding: 16px 20px; border-radius: 18px; background: #ffffff">
    <div class="secondary" style="font-size: 13px; line-height: 18px; color: #6b645f">
      <span aria-hidden="true" style="display: inline-block; width: 8px; height: 8px; margin-right: 4px; border-radius: 4px; background: {{ color }}"></span>
      {{ label }}
    </div>
    <div style="font-size: 28px; line-height: 36px; font-weight: 800">{{ value }}</div>
  </td>
{% endmacro %}

{% macro render_total_row(left_cell, right_cell) %}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 12px">
    <tr>
      {{ left_cell }}
      <td width="12" style="min-width: 12px"></td>
      {{ right_cell }}
    </tr>
  </table>
{% endmacro %}

{% macro render_card() %}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 12px">
    <tr>
      <td class="card" style="padding: 20px; border-radius: 18px; background: #ffffff">{{ caller() }}</td>
    </tr>
  </table>
{% endmacro %}

{% macro render_breakdown(title) %}
  {% set rows = caller() %}
  {% call render_card() %}
    <h2 style="margin: 0; font-size: 16px; line-height: 21px; font-weight: 700">{{ title }}</h2>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">{{ rows }}</table>
  {% endcall %}
{% endmacro %}

{% macro render_breakdown_row(name, value, ratio) %}
  <tr data-total>
    <td style="padding: 14px 12px 6px 0; word-break: break-word">{{ name }}</td>
    <td align="right" valign="bottom" style="padding: 14px 0 6px; font-weight: 700; white-space: nowrap">{{ value }}</td>
  </tr>
  <tr aria-hidden="true">
    <td class="track" colspan="2" style="border-radius: 3px; background: #e4e3e8">
      <div style="width: {{ (ratio * 100) | round(1) }}%; min-width: 6px; height: 6px; border-radius: 3px; background: #ee7014"></div>
    </td>
  </tr>
{% endmacro %}
