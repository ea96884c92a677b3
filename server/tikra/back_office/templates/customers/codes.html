<section class="card" id="codes">
  <h2 class="card-header">{{ _("Codes") }}</h2>
  {% for code, entitlement, status, expires_at in code_states.items %}
  {% set path = "/back-office/codes/" ~ code.id %}
  {% set is_active = status == "active" %}
  <div class="customer-code" id="code-{{ code.id }}">
    {% if is_active %}
    <img class="qr-code" src="{{ path }}/qr.svg" alt="{{ _('QR code') }}" width="125" height="125" loading="lazy">
    {% endif %}
    <div class="customer-code-text">
      <p class="label">
        {{ _(labels.CODE_KINDS[code.kind]) }}
        {% if entitlement %}· {{ translator.get_service_name(entitlement) }}{% endif %}
      </p>
      <p class="customer-code-value">{{ format_code(code.code) }}</p>
      {% if expires_at and status in ("active", "expired") %}
      <p class="cell-note">{{ _("Valid until") }} {{ translator.format_end_date(expires_at) }}</p>
      {% endif %}
      {% if is_active %}
      {{ ui.badge(_("Active"), "success") }}
      <div class="customer-code-actions">
        <a class="link" href="{{ path }}/print">{{ _("Print") }}</a>
        {% if not entitlement %}
        <a class="link" href="{{ path }}/replace">{{ _("Replace") }}</a>
        {% endif %}
        {{ forms.confirm_button(
          path ~ "/revoke",
          _("Revoke"),
          _("Revoke %(code)s?", code=format_code(code.code)),
          _("The app will no longer recognise it, and this cannot be undone. The customer keeps their balance."),
          _("Revoke code"),
        ) }}
      </div>
      {% endif %}
    </div>
    {% if not is_active %}
    {{ ui.badge(_(labels.CODE_STATUSES[status]), "error" if status == "revoked" else "neutral") }}
    {% endif %}
  </div>
  {% else %}
  {{ ui.empty_state("code", _("No codes yet"), _("Issue a code for staff to scan.")) }}
  {% endfor %}
  {{ tables.pagination(code_states, "codes_page") }}
</section>
