{% extends "layouts/document.html" %}

{% block body %}
<a class="skip-link button" href="#content">{{ _("Skip to content") }}</a>
<div class="workspace">
  {% include "layouts/navigation.html" %}
  <main class="page" id="content">
    <header class="page-header">
      <div class="page-heading">
        <div class="breadcrumbs">{% block breadcrumbs %}{% endblock %}</div>
        <h1>{{ self.title() }}</h1>
        <p class="page-subtitle">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="page-actions">{% block actions %}{% endblock %}</div>
    </header>
    {% if flash %}
    {{ ui.notice(flash.message, flash.level) }}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
