{% extends "layouts/page.html" %}
{% block title %}{{ _("Services") }}{% endblock %}
{% block subtitle %}{{ _("What you give to customers, print on tickets and import") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/services/new", _("Add service"), "add", primary=true) }}{% endblock %}

{% block content %}
<section class="card">
  {% if presets.items %}
  {% call tables.table([_("Service"), _("Type"), _("Uses"), _("Valid for")]) %}
    {% for preset in presets.items %}
    {% set path = "/back-office/services/" ~ preset.id %}
    {% set name = translator.select_name(preset.name_en, preset.name_lt) %}
    <tr>
      <td class="cell-title">
        <a href="{{ path }}">{{ name }}</a>
        <span class="cell-note">{{ preset.name_lt if translator.locale == "en" else preset.name_en }}</span>
      </td>
      <td>{{ _(labels.ENTITLEMENT_KINDS[preset.kind]) }}</td>
      <td>{{ labels.describe_uses(preset, translator) }}</td>
      <td data-label="{{ _('Valid for') }}">{{ labels.describe_validity(preset, translator) }}</td>
      <td class="cell-actions">
        <a class="link" href="{{ path }}">{{ _("Edit") }}</a>
        {{ forms.confirm_button(
          path ~ "/delete",
          _("Delete"),
          _("Delete “%(name)s”?", name=name),
          _("It leaves the catalogue. Customers and tickets that already have it keep it."),
          _("Delete service"),
        ) }}
      </td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("services", _("The catalogue is empty"), _("Describe a service once, then give it to any customer with one choice.")) }}
  {% endif %}
  {{ tables.pagination(presets) }}
</section>
{% endblock %}
