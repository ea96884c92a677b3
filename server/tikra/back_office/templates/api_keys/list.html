{% extends "layouts/page.html" %}
{% block title %}{{ _("API keys") }}{% endblock %}
{% block subtitle %}{{ _("Your own systems use these to deliver purchases") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/api-keys/new", _("Create key"), "add", primary=true) }}{% endblock %}

{% block content %}
<section class="card">
  {% if api_keys.items %}
  {% call tables.table([_("Name"), _("Key"), _("Added"), _("Status")]) %}
    {% for api_key in api_keys.items %}
    <tr>
      <td class="cell-title">{{ api_key.name }}</td>
      <td><code>{{ api_key.key_prefix }}…</code></td>
      <td data-label="{{ _('Added') }}">{{ translator.format_local_date(api_key.created_at) }}</td>
      <td class="cell-status">{{ ui.badge(_("Revoked"), "error") if api_key.revoked_at else ui.badge(_("Active"), "success") }}</td>
      <td class="cell-actions">
        {% if not api_key.revoked_at %}
        {{ forms.confirm_button(
          "/back-office/api-keys/%s/revoke" | format(api_key.id),
          _("Revoke"),
          _("Revoke “%(name)s”?", name=api_key.name),
          _("The system that uses this key loses access at once. This cannot be undone."),
          _("Revoke key"),
        ) }}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("key", _("No API keys yet"), _("Create one for each system, such as your web shop or your vending machines.")) }}
  {% endif %}
  {{ tables.pagination(api_keys) }}
</section>
{% endblock %}
