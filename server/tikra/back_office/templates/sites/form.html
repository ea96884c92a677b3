{% extends "layouts/page.html" %}
{% block title %}{{ site.name if site else _("New site") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/sites", _("Sites")) }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Save changes") if site else _("Add site"), "/back-office/sites") %}
  {{ forms.field(form.name, autofocus=not site) }}
  {{ forms.field(form.timezone) }}
{% endcall %}
{% endblock %}
