{% import "imports/macros.html" as import_ui %}

<form class="card import-upload" method="post" action="/back-office/imports" enctype="multipart/form-data" novalidate data-field="file">
  {{ forms.hidden_fields() }}
  <div class="drop-zone">
    <input
      id="file"
      name="file"
      type="file"
      accept="{{ accepted_suffixes | join(',') }}"
      aria-labelledby="file-label file-name"
      aria-describedby="file-limits file-error"
      aria-invalid="{{ 'true' if form.file.errors else 'false' }}"
      data-max-bytes="{{ max_file_bytes }}"
      data-too-large-message="{{ messages.describe_file_error('too_large') }}"
    >
    <div class="drop-zone-prompt">
      {{ ui.icon_tile("upload") }}
      <p class="drop-zone-title" id="file-label">{{ _("Choose a file or drop it here") }}</p>
      <p class="field-description" id="file-limits">{{ _("CSV or XLSX, up to %(max_megabytes)s MB and %(max_row_count)s rows", **messages.limits) }}</p>
    </div>
    <div class="drop-zone-selection">
      {{ ui.icon_tile("document", "success") }}
      <p class="drop-zone-title" id="file-name"></p>
      <p class="field-description">{{ _("Choose another file") }}</p>
    </div>
  </div>
  <p class="field-error" role="alert">{{ ui.icon("warning-bold") }}<span id="file-error">{{ form.file.errors | join(" ") }}</span></p>
  <div class="form-actions">
    <button class="button button-primary">{{ _("Check file") }}</button>
    <p class="secondary">{{ _("You see a preview first. Nothing is imported until you confirm it.") }}</p>
  </div>
  {{ import_ui.progress(_("Checking the file…")) }}
</form>
