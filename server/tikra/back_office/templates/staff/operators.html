{% extends "staff/list.html" %}
{% import "staff/macros.html" as staff with context %}
{% block subtitle %}{{ _("Operators scan and redeem in the phone app") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/staff/operators/new", _("Add operator"), "add", primary=true) }}{% endblock %}

{% block accounts %}
{% if operators.items %}
{% call tables.table([_("Full name"), _("Email or username"), _("Site"), _("Status")]) %}
  {% for operator in operators.items %}
  {% set path = "/back-office/staff/operators/" ~ operator.id %}
  <tr>
    <td class="cell-title"><a href="{{ path }}">{{ operator.display_name }}</a></td>
    <td>{{ operator.login }}</td>
    <td>{{ site_names[operator.site_id] }}</td>
    <td class="cell-status">{{ staff.status_badge(operator) }}</td>
    <td class="cell-actions">
      <a class="link" href="{{ path }}">{{ _("Edit") }}</a>
      <a class="link" href="{{ path }}/password">{{ _("Reset password") }}</a>
      {{ staff.status_button(operator, operator.display_name, path) }}
    </td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("staff", _("No operators yet"), _("Add an account for each attendant. Nobody can sign up in the app.")) }}
{% endif %}
{{ tables.pagination(operators) }}
{% endblock %}
