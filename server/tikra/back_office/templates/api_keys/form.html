{% extends "layouts/page.html" %}
{% block title %}{{ _("New API key") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/api-keys", _("API keys")) }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Create key"), "/back-office/api-keys") %}
  {{ forms.field(form.name, autofocus=true) }}
{% endcall %}
{% endblock %}
