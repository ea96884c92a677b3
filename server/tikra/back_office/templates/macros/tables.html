{% import "macros/components.html" as ui %}

{#
  The body of the call block holds the rows. On a phone each row becomes a block: cell-title and
  cell-status form its first line, and a cell's data-label replaces the column heading.
#}
{% macro table(headings, has_actions=true) %}
<div class="table-container">
  <table class="table">
    <thead>
      <tr>
        {% for heading in headings %}
        <th class="label" scope="col">{{ heading }}</th>
        {% endfor %}
        {% if has_actions %}
        <th scope="col"><span class="visually-hidden">{{ _("Actions") }}</span></th>
        {% endif %}
      </tr>
    </thead>
    <tbody>
      {{ caller() }}
    </tbody>
  </table>
</div>
{% endmacro %}

{% macro page_href(number, parameter) -%}
?{{ request.url.include_query_params(**{parameter: number}).query }}
{%- endmacro %}

{# page is a pagination.Page, and parameter the query parameter that holds its number. #}
{% macro pagination(page, parameter="page") %}
{% if page.number > 1 or page.has_next %}
<div class="pagination">
  <span class="secondary">{{ _("Page %(number)s", number=page.number) }}</span>
  {% if page.number > 1 %}
  <a class="button button-small" rel="prev" href="{{ page_href(page.number - 1, parameter) }}">{{ ui.icon("previous") }}{{ _("Previous") }}</a>
  {% endif %}
  {% if page.has_next and page.number < MAX_PAGE_NUMBER %}
  <a class="button button-small" rel="next" href="{{ page_href(page.number + 1, parameter) }}">{{ _("Next") }}{{ ui.icon("next") }}</a>
  {% elif page.has_next %}
  <span class="secondary">{{ _("Search or filter to see more.") }}</span>
  {% endif %}
</div>
{% endif %}
{% endmacro %}
