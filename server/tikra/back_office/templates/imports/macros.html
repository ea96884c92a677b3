{% import "macros/components.html" as ui %}

{# Displayed while a button in the same card is busy. #}
{% macro progress(message) %}
<div class="import-progress" role="status">
  <div>
    <span class="progress"></span>
    <p><strong>{{ message }}</strong> {{ _("A large file can take 20 seconds. Keep this page open.") }}</p>
  </div>
</div>
{% endmacro %}

{% macro status_badge(purchase_import) %}
{% if purchase_import.completed_at %}
{{ ui.badge(_("Imported"), "success") }}
{% elif purchase_import.error_count %}
{{ ui.badge(_("Has errors"), "error") }}
{% elif purchase_import.is_confirmable %}
{{ ui.badge(_("Not confirmed"), "warning") }}
{% else %}
{{ ui.badge(_("Nothing new")) }}
{% endif %}
{% endmacro %}

{# The body of the call block holds the buttons. #}
{% macro summary(icon_name, variant, heading, text) %}
<div class="import-summary">
  {{ ui.icon_tile(icon_name, variant) }}
  <div class="import-summary-text">
    <h2>{{ heading }}</h2>
    <p class="secondary">{{ text }}</p>
  </div>
  <div class="form-actions">{{ caller() }}</div>
</div>
{% endmacro %}
