{% extends "layouts/standalone.html" %}

{% set not_found = ("search", _("Page not found"), _("Check the address. What it points to may not exist in your organisation.")) %}
{% set icon_name, heading, text = {
  400: ("warning", _("The request could not be read"), _("Nothing was changed. Go back, reload the page and try again.")),
  403: ("lock", _("This form has expired"), _("Nothing was changed. Go back, reload the page and try again.")),
  404: not_found,
  405: not_found,
  413: ("upload", _("The file is too large"), _("The limit is 10 MB. Split the file and upload each part.")),
  503: ("offline", _("Tikra is unavailable right now"), _("The database is busy or cannot be reached. Try again in a moment.")),
}.get(status_code, ("warning", _("Something went wrong"), _("The error has been logged. Check whether your change was saved before you try again."))) %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<div class="card empty-state">
  {{ ui.icon_tile(icon_name, "error" if status_code >= 500 else "accent") }}
  <p class="label">{{ _("Error %(status_code)s", status_code=status_code) }}</p>
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ text }}</p>
  <div class="form-actions">
    {{ ui.button_link("/back-office/", _("Go to Overview"), primary=true) }}
    <button class="button" type="button" data-navigates-back>{{ _("Go back") }}</button>
  </div>
</div>
{% endblock %}
