{# The frame of the operators list and the administrators list. #}
{% extends "layouts/page.html" %}
{% block title %}{{ pgettext("section", "Staff") }}{% endblock %}

{% block content %}
<nav class="tabs" aria-label="{{ pgettext('section', 'Staff') }}">
  {% for path, label in [("/back-office/staff", _("Operators")), ("/back-office/staff/administrators", _("Administrators"))] %}
  <a href="{{ path }}" {% if path == request.url.path %}aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
<section class="card">{% block accounts required %}{% endblock %}</section>
{% endblock %}
