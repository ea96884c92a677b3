{% extends "layouts/page.html" %}
{% block title %}{{ _("New administrator") }}{% endblock %}
{% block subtitle %}{{ _("Administrators have full access to the back office") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/staff/administrators", pgettext("section", "Staff")) }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Add administrator"), "/back-office/staff/administrators") %}
  {{ forms.field(form.email, autofocus=true) }}
  {{ forms.field(form.password, autocomplete="new-password") }}
  {{ forms.field(form.locale) }}
{% endcall %}
{% endblock %}
