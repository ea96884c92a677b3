{% extends "layouts/page.html" %}
{% block title %}{{ api_key.name }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/api-keys", _("API keys")) }}{% endblock %}

{% block content %}
<section class="card form">
  {{ ui.notice(_("Copy this key now. It cannot be shown again."), "warning") }}
  <code class="secret" id="secret">{{ secret }}</code>
  <p class="secondary">{{ _("Send it as the bearer token of each request to %(url)s", url=request.url.replace(path="/integration/v1", query="")) }}</p>
  <div class="form-actions">
    <button class="button button-primary" type="button" data-copies="secret" data-copied-label="{{ _('Copied') }}">
      {{ ui.icon("copy") }}<span aria-live="polite">{{ _("Copy key") }}</span>
    </button>
    {{ ui.button_link("/back-office/api-keys", _("Done")) }}
  </div>
</section>
{% endblock %}
