<section class="card">
  <div class="card-header">
    <h2>{{ _("Columns") }}</h2>
    <p class="secondary">{{ _("In English or Lithuanian, in any order. Other columns are ignored and not stored.") }}</p>
  </div>
  <dl class="import-columns">
    {% for column, description in [
      ("purchase_id", _("Unique for each purchase. One that is already in Tikra is skipped.")),
      ("customer_id", _("As in your own system. An unknown ID adds a customer.")),
      ("service", _("A name from Services, in either language.")),
      ("code", _("The text of the customer’s QR code or barcode.")),
      ("code_kind", _("“account” or “ticket”. If empty, an account code.")),
      ("uses", _("In total, or per period for a subscription. If empty, as in the service.")),
      ("valid_from", _("Such as 2027-03-31 or 31.03.2027. If empty, today.")),
      ("valid_until", _("The last valid day. If empty, the service’s validity applies.")),
    ] %}
    <div>
      <dt>
        {{ messages.get_column_title(column) }}
        {{ ui.badge(_("Required"), "accent") if column in required_columns }}
      </dt>
      <dd class="field-description">{{ description }}</dd>
    </div>
    {% endfor %}
  </dl>
</section>
