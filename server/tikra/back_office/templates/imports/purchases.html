{% extends "imports/detail.html" %}
{% import "imports/macros.html" as import_ui %}
{% set purchase_count = purchase_import.new_purchase_count %}
{% set formatted_count = translator.format_number(purchase_count) %}

{% block summary %}
{% if purchase_import.completed_at %}
{% call import_ui.summary(
  "success-bold",
  "success",
  ngettext("%(num)s purchase imported", "%(num)s purchases imported", purchase_count),
  _("Customers’ balances are up to date in the app."),
) %}
  {{ ui.button_link("/back-office/customers", _("See customers"), primary=true) }}
  {{ ui.button_link("/back-office/imports", _("Upload another file")) }}
{% endcall %}
{% elif purchase_import.is_confirmable %}
{% call import_ui.summary("upload-bold", "accent", _("Ready to import"), _("No errors found. Check the preview, then confirm. An import cannot be undone.")) %}
  {{ forms.post_button(
    import_path ~ "/confirm",
    ngettext("Import %(num)s purchase", "Import %(num)s purchases", purchase_count),
    class="button button-primary",
  ) }}
  {{ forms.post_button(import_path ~ "/discard", _("Discard file"), class="button") }}
{% endcall %}
{{ import_ui.progress(_("Importing the purchases…")) }}
{% else %}
{% call import_ui.summary("info-bold", "neutral", _("Nothing new to import"), _("Every purchase in this file is already in Tikra.")) %}
  {{ ui.button_link("/back-office/imports", _("Upload another file"), primary=true) }}
  {{ forms.post_button(import_path ~ "/discard", _("Discard file"), class="button") }}
{% endcall %}
{% endif %}
{% endblock %}

{% block rows %}
{% if purchase_import.expired_purchase_count %}
{{ ui.notice(ngettext(
  "%(num)s new purchase has already expired and cannot be redeemed.",
  "%(num)s new purchases have already expired and cannot be redeemed.",
  purchase_import.expired_purchase_count,
), "warning") }}
{% endif %}

<div class="statistics">
  {{ ui.statistic(_("New purchases"), formatted_count, "services", "success") }}
  {{ ui.statistic(_("New customers"), translator.format_number(purchase_import.new_customer_count), "customers", "accent") }}
  {{ ui.statistic(_("New codes"), translator.format_number(purchase_import.new_code_count), "code", "accent") }}
  {{ ui.statistic(_("Already imported"), translator.format_number(purchase_import.skipped_row_count), "clock", "neutral") }}
</div>

{% if samples %}
<section class="card">
  <div class="card-header">
    <h2>{{ _("New purchases") if purchase_import.completed_at else _("Preview") }}</h2>
    {% if purchase_count > samples | length %}
    <p class="secondary">{{ _("First %(sample_count)s of %(count)s", sample_count=samples | length, count=formatted_count) }}</p>
    {% endif %}
  </div>
  {% call tables.table([_("Purchase"), _("Customer"), _("Service"), _("Code"), _("Valid from"), _("Valid until")], has_actions=false) %}
    {% for sample in samples %}
    <tr>
      <td class="cell-title import-cell-line">
        {{ sample.purchase_id }}
        <span class="cell-note">{{ _("Row %(number)s", number=sample.row_number) }}</span>
      </td>
      <td class="import-cell-line" data-label="{{ _('Customer') }}">{{ sample.customer_id }}</td>
      <td class="import-cell-line">
        {{ translator.get_service_name(sample) }}
        <span class="cell-note">{{ labels.describe_uses(sample, translator) }}</span>
      </td>
      <td class="import-cell-line" data-label="{{ _('Code') }}">
        {{ sample.code or "–" }}
        {% if sample.code %}
        <span class="cell-note">{{ _("Ticket") if sample.has_ticket else _("Account code") }}</span>
        {% endif %}
      </td>
      <td class="nowrap" data-label="{{ _('Valid from') }}">{{ translator.format_date(sample.valid_from) }}</td>
      <td class="nowrap" data-label="{{ _('Valid until') }}">{{ translator.format_date(sample.valid_until) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
