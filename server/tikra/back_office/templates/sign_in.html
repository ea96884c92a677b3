{% extends "layouts/standalone.html" %}
{% block title %}{{ _("Sign in") }}{% endblock %}

{% block actions %}
<nav class="tabs" aria-label="{{ _('Language') }}">
  {% for locale, name in LANGUAGE_NAMES.items() %}
  <a href="?{{ request.url.include_query_params(locale=locale).query }}" lang="{{ locale }}" title="{{ name }}" {% if locale == translator.locale %}aria-current="true"{% endif %}>{{ locale | upper }}</a>
  {% endfor %}
</nav>
{% endblock %}

{% block content %}
<div>
  <h1>{{ _("Welcome back") }}</h1>
  <p class="page-subtitle">{{ _("Sign in to manage customers, staff and sites.") }}</p>
</div>
{% if flash %}
{{ ui.notice(flash.message, flash.level) }}
{% endif %}
{% call forms.card(form, _("Sign in")) %}
  {{ forms.field(form.login, autocomplete="username", autofocus=not form.login.data) }}
  {{ forms.field(form.password, autocomplete="current-password", autofocus=true) }}
{% endcall %}
<p class="standalone-note">{{ _("Forgot your password? The person who runs your Tikra server can reset it.") }}</p>
{% endblock %}
