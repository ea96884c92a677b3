{# The blocks of every template that extends this one can use these three imports. #}
{% import "macros/components.html" as ui %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/tables.html" as tables with context %}
<!doctype html>
<html lang="{{ translator.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %} · Tikra</title>
  <link rel="icon" href="{{ get_static_url('logo.svg') }}">
  {% for name in ["base", "layout", "navigation", "components", "feedback", "forms", "tables"] %}
  <link rel="stylesheet" href="{{ get_static_url('css/' ~ name ~ '.css') }}">
  {% endfor %}
  <script type="module" src="{{ get_static_url('js/controls.js') }}"></script>
  {% block head %}{% endblock %}
</head>
<body>
  {% block body required %}{% endblock %}
</body>
</html>
