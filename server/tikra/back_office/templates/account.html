{% extends "layouts/page.html" %}
{% block title %}{{ _("My account") }}{% endblock %}
{% block subtitle %}{{ administrator.login }} · {{ organisation.name }}{% endblock %}

{% block content %}
{% call forms.card(preferences_form, _("Save changes"), action="/back-office/account") %}
  <h2>{{ _("Preferences") }}</h2>
  {{ forms.field(preferences_form.locale) }}
  {{ forms.checkbox(preferences_form.daily_summary_enabled) }}
{% endcall %}
{% call forms.card(password_form, _("Change password"), action="/back-office/account/password") %}
  <h2>{{ _("Password") }}</h2>
  {# Tells a password manager which account to update. #}
  <input autocomplete="username" value="{{ administrator.login }}" hidden>
  {{ forms.field(password_form.current_password, autocomplete="current-password") }}
  {{ forms.field(password_form.new_password, autocomplete="new-password") }}
{% endcall %}
{% endblock %}
