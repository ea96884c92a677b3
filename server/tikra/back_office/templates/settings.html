{% extends "layouts/page.html" %}
{% block title %}{{ _("Settings") }}{% endblock %}
{% block subtitle %}{{ organisation.name }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Save changes")) %}
  <h2>{{ _("Organisation") }}</h2>
  {{ forms.field(form.name) }}
  {{ forms.field(form.timezone) }}
  <div class="form-section">
    <h2>{{ _("Support for staff") }}</h2>
    <p class="secondary">{{ _("The app offers these when it tells staff to contact an administrator.") }}</p>
  </div>
  <div class="form-row">
    {{ forms.field(form.support_phone) }}
    {{ forms.field(form.support_email) }}
  </div>
{% endcall %}
{% endblock %}
