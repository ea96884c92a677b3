{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms with context %}

{% macro status_badge(account) %}
{{ ui.badge(_("Enabled"), "success") if account.active else ui.badge(_("Disabled")) }}
{% endmacro %}

{% macro status_button(account, name, path) %}
{% if account.active %}
{{ forms.confirm_button(
  path ~ "/disable",
  _("Disable"),
  _("Disable %(name)s?", name=name),
  _("They are signed out at once. Their history is kept, and you can enable the account again."),
  _("Disable account"),
) }}
{% else %}
{{ forms.post_button(path ~ "/enable", _("Enable")) }}
{% endif %}
{% endmacro %}
