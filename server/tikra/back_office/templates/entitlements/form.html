{% extends "customers/subpage.html" %}
{% block title %}{{ _("Add service") }}{% endblock %}

{% block content %}
{% if descriptions %}
{% call forms.card(form, _("Add service"), customer_path) %}
  {{ forms.radio_group(form.preset_id, descriptions) }}
  {{ forms.checkbox(form.with_ticket) }}
  <details class="disclosure" {{ "open" if form.errors | reject("eq", "preset_id") | list }}>
    <summary>{{ _("Change the dates or uses") }}</summary>
    <div class="form-row">
      {{ forms.field(form.valid_from) }}
      {{ forms.field(form.valid_until) }}
    </div>
    <div class="form-row">
      {{ forms.field(form.uses, type="text", inputmode="numeric") }}
      {{ forms.field(form.external_id) }}
    </div>
  </details>
{% endcall %}
{% else %}
<section class="card">
  {% call ui.empty_state("services", _("The catalogue is empty"), _("Describe a service once, then give it to any customer with one choice.")) %}
    {{ ui.button_link("/back-office/services/new", _("Add a service"), "add", primary=true) }}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
