{% if usage.valid_count %}
<form class="card form batch-print" action="{{ batch_path }}/print" aria-labelledby="print-heading">
  <div>
    <h2 id="print-heading">{{ _("Print tickets") }}</h2>
    <p class="secondary">
      {{ ngettext("%(num)s valid ticket", "%(num)s valid tickets", usage.valid_count) }} ·
      {{ ngettext("%(num)s page", "%(num)s pages", pdf_page_count) }}
    </p>
  </div>
  {{ forms.radio_group(form.symbology, {"qr": _("Best for phone cameras"), "code128": _("Also works with laser scanners")}) }}
  {{ forms.radio_group(form.locale) }}
  <button class="button button-primary">{{ ui.icon("download") }}{{ _("Download PDF") }}</button>
  <p class="field-description">{{ _("Every download has the same codes, so a reprint adds no uses.") }}</p>
</form>
{% else %}
<section class="card">
  {{ ui.empty_state("print", _("Nothing to print"), _("Every ticket in this batch is used, suspended, expired or revoked.")) }}
</section>
{% endif %}
