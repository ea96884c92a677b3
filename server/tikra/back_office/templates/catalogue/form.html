{% extends "layouts/page.html" %}
{% block title %}{{ translator.select_name(preset.name_en, preset.name_lt) if preset else _("New service") }}{% endblock %}
{% block subtitle %}{{ _("Changes do not affect what customers already have.") if preset }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumb("/back-office/services", _("Services")) }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Save changes") if preset else _("Add service"), "/back-office/services") %}
  <div class="form-row">
    {{ forms.field(form.name_en, lang="en", autofocus=not preset) }}
    {{ forms.field(form.name_lt, lang="lt") }}
  </div>
  {{ forms.radio_group(form.kind, {
    "one_time": _("A fixed number of uses."),
    "subscription": _("Uses that renew, or unlimited."),
  }) }}
  <div class="form-row">
    {# A number input would send a mistyped value as empty, which means unlimited. #}
    {{ forms.field(form.uses, mark_optional=false, type="text", inputmode="numeric") }}
    {{ forms.field(form.period_interval, mark_optional=false) }}
  </div>
  <div class="form-row">
    {{ forms.field(form.validity_count, type="text", inputmode="numeric") }}
    {{ forms.field(form.validity_unit) }}
  </div>
{% endcall %}
{% endblock %}
