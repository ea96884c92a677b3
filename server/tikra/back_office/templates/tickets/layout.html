{% extends "layouts/page.html" %}
{% block head %}<link rel="stylesheet" href="{{ get_static_url('css/tickets.css') }}">{% endblock %}
