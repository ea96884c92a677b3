{% extends "imports/detail.html" %}
{% import "imports/macros.html" as import_ui %}

{% block summary %}
{% set error_count = purchase_import.error_count %}
{% call import_ui.summary(
  "error-bold",
  "error",
  ngettext("%(num)s error to fix", "%(num)s errors to fix", error_count),
  _("Nothing was imported. Correct the file and upload it again."),
) %}
  {{ ui.button_link("/back-office/imports", _("Upload corrected file"), primary=true) }}
  {{ forms.post_button(import_path ~ "/discard", _("Discard file"), class="button") }}
{% endcall %}
{% endblock %}

{% block rows %}
{% if errors.number == 1 %}
<div class="statistics">
  {{ ui.statistic(_("Rows in the file"), translator.format_number(purchase_import.row_count), "document", "accent") }}
  {{ ui.statistic(_("With errors"), translator.format_number(purchase_import.invalid_row_count), "error", "error") }}
  {{ ui.statistic(_("New and correct"), translator.format_number(purchase_import.new_purchase_count), "success", "success") }}
  {{ ui.statistic(_("Already imported"), translator.format_number(purchase_import.skipped_row_count), "clock", "neutral") }}
</div>

<section class="card">
  <div class="card-header"><h2>{{ _("What to fix") }}</h2></div>
  <ul class="import-causes">
    {% for group in groups %}
    <li>
      <a href="?{{ {'kind': group.kind, 'column': group.column or ''} | urlencode }}#errors" {% if group == selected_group %}aria-current="true"{% endif %}>
        <span class="label">{{ messages.get_column_title(group.column) }}</span>
        {{ ui.badge(ngettext("%(num)s row", "%(num)s rows", group.error_count), "error") }}
        <strong>{{ messages.describe_cause(group.kind) }}</strong>
        <span class="field-description">{{ messages.get_advice(group.kind) }}</span>
      </a>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

<section class="card" id="errors">
  <div class="card-header">
    <h2>{{ messages.describe_cause(selected_group.kind) if selected_group else _("All errors") }}</h2>
    <div class="import-error-links">
      {% if selected_group %}
      <a class="link" href="{{ import_path }}#errors">{{ _("Show all errors") }}</a>
      {% endif %}
      <a class="link" href="{{ import_path }}/errors">{{ _("Download all as CSV") }}</a>
    </div>
  </div>
  {% call tables.table([_("Row"), _("Column"), _("Value"), _("Problem")], has_actions=false) %}
    {% for error in errors.items %}
    <tr>
      <td class="cell-status" data-label="{{ _('Row') }}">{{ error.row_number }}</td>
      <td class="cell-title nowrap">{{ messages.get_column_title(error.column) }}</td>
      <td class="import-cell-line">
        {% if error.value %}
        <code class="import-value">{{ error.value }}</code>
        {% elif error.column %}
        <span class="secondary">{{ _("Empty cell") }}</span>
        {% endif %}
      </td>
      <td>{{ messages.describe_row_error(error) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ tables.pagination(errors) }}
</section>
{% endblock %}
