{% extends "staff/list.html" %}
{% import "staff/macros.html" as staff with context %}
{% block subtitle %}{{ _("Administrators have full access to the back office") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/staff/administrators/new", _("Add administrator"), "add", primary=true) }}{% endblock %}

{% block accounts %}
{% call tables.table([_("Email"), _("Language"), _("Added"), _("Status")]) %}
  {% for account in accounts.items %}
  <tr>
    <td class="cell-title">{{ account.login }} {{ ui.badge(_("You"), "accent") if account.id == administrator.id }}</td>
    <td lang="{{ account.locale }}">{{ LANGUAGE_NAMES[account.locale] }}</td>
    <td data-label="{{ _('Added') }}">{{ translator.format_local_date(account.created_at) }}</td>
    <td class="cell-status">{{ staff.status_badge(account) }}</td>
    <td class="cell-actions">
      {% if account.id != administrator.id %}
      {{ staff.status_button(account, account.login, "/back-office/staff/administrators/" ~ account.id) }}
      {% endif %}
    </td>
  </tr>
  {% endfor %}
{% endcall %}
{{ tables.pagination(accounts) }}
{% endblock %}
