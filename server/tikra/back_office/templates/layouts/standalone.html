{# A page without navigation, which needs no session and no database. #}
{% extends "layouts/document.html" %}

{% block body %}
<main class="standalone">
  <div class="standalone-header">
    <div class="brand brand-large">
      <img src="{{ get_static_url('logo.svg') }}" alt="" width="56" height="56">
      <span><strong>Tikra</strong> <small>{{ _("Back office") }}</small></span>
    </div>
    {% block actions %}{% endblock %}
  </div>
  {% block content %}{% endblock %}
</main>
{% endblock %}
