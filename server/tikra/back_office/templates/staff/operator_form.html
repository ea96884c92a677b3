{% extends "layouts/page.html" %}
{% block title %}{{ operator.display_name if operator else _("New operator") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/staff", pgettext("section", "Staff")) }}{% endblock %}

{% block content %}
{% if form.site_id.choices %}
{% call forms.card(form, _("Save changes") if operator else _("Add operator"), "/back-office/staff") %}
  {{ forms.field(form.display_name, autofocus=not operator) }}
  {{ forms.field(form.site_id) }}
  {{ forms.field(form.login, autocapitalize="none", spellcheck="false") }}
  {{ forms.field(form.password, autocomplete="new-password") if not operator }}
{% endcall %}
{% else %}
<section class="card">
  {% call ui.empty_state("site", _("No sites yet"), _("Add a site first. Each operator works at one.")) %}
    {{ ui.button_link("/back-office/sites/new", _("Add site"), "add", primary=true) }}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
