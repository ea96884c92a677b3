{% extends "imports/layout.html" %}
{% import "imports/macros.html" as import_ui %}
{% block title %}{{ _("Import purchases") }}{% endblock %}
{% block subtitle %}{{ _("Add customers, their services and their codes from a spreadsheet") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/imports/template", _("Download template"), "download") }}{% endblock %}

{% block content %}
{% if not has_services %}
{{ ui.notice(_("Add your services under Services first. Each row of the file names one of them."), "warning") }}
{% endif %}
{% if imports.number == 1 %}
{% include "imports/upload_form.html" %}
{% include "imports/columns.html" %}
{% endif %}

<section class="card">
  <div class="card-header"><h2>{{ _("Import history") }}</h2></div>
  {% if imports.items %}
  {% call tables.table([_("File"), _("Uploaded"), _("Uploaded by"), _("Rows"), _("Purchases added"), _("Status")]) %}
    {% for item in imports.items %}
    <tr>
      <td class="cell-title"><a href="/back-office/imports/{{ item.id }}">{{ item.file_name }}</a></td>
      <td class="nowrap">{{ translator.format_timestamp(item.created_at, now) }}</td>
      <td>{{ item.uploaded_by }}</td>
      <td data-label="{{ _('Rows') }}">{{ translator.format_number(item.row_count) }}</td>
      <td data-label="{{ _('Purchases added') }}">{{ translator.format_number(item.new_purchase_count) if item.completed_at else "–" }}</td>
      <td class="cell-status">{{ import_ui.status_badge(item) }}</td>
      <td class="cell-actions"><a class="link" href="/back-office/imports/{{ item.id }}">{{ _("Open") }}</a></td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("clock", _("No imports yet"), _("Fill in the template, or upload an export from your own system.")) %}
    {{ self.actions() }}
  {% endcall %}
  {% endif %}
  {{ tables.pagination(imports) }}
</section>
{% endblock %}
