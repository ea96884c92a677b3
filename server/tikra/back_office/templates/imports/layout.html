{% extends "layouts/page.html" %}

{% block head %}
<link rel="stylesheet" href="{{ get_static_url('css/imports.css') }}">
<script type="module" src="{{ get_static_url('js/imports.js') }}"></script>
{% endblock %}
