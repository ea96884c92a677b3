{% extends "customers/subpage.html" %}
{% block title %}{{ _("Extend validity") }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Save changes"), customer_path) %}
  {{ ui.description_list([
    (_("Service"), translator.get_service_name(entitlement)),
    (_("Purchase ID"), entitlement.external_id),
    (_("Valid from"), translator.format_local_date(entitlement.valid_from)),
    (_("Valid until"), translator.format_end_date(entitlement.valid_until)),
  ]) }}
  {{ forms.field(form.valid_until) }}
{% endcall %}
{% endblock %}
