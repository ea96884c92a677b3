{% extends "layouts/page.html" %}
{% block title %}{{ _("Reset password") }}{% endblock %}

{% block breadcrumbs %}
{{ ui.breadcrumb("/back-office/staff", pgettext("section", "Staff")) }}
{{ ui.breadcrumb("/back-office/staff/operators/" ~ operator.id, operator.display_name) }}
{% endblock %}

{% block content %}
{% call forms.card(form, _("Reset password"), "/back-office/staff") %}
  {{ ui.notice(_("This signs “%(login)s” out on every phone.", login=operator.login)) }}
  {{ forms.field(form.password, autocomplete="new-password", autofocus=true) }}
{% endcall %}
{% endblock %}
