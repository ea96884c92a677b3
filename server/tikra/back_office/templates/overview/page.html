{% extends "layouts/page.html" %}
{% block title %}{{ _("Today") }}{% endblock %}
{% block subtitle %}{{ translator.format_weekday_date(report.day) }} · {{ _("all sites") }}{% endblock %}
{% block actions %}{{ forms.search() }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ get_static_url('css/overview.css') }}">
<script type="module" src="{{ get_static_url('js/liveUpdates.js') }}"></script>
{% endblock %}

{% block content %}
<div id="overview" data-connection="connecting">
  {% include "overview/content.html" %}
</div>
{% endblock %}
