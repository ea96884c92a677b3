{% extends "customers/subpage.html" %}
{% block title %}{{ _("Replace a lost card") }}{% endblock %}

{% block content %}
{% call forms.card(form, _("Replace code"), customer_path) %}
  {{ ui.notice(_("%(code)s stops working at once. The new code opens the same services and balance.", code=format_code(code.code))) }}
  {{ forms.field(form.code, autofocus=true, spellcheck="false") }}
{% endcall %}
{% endblock %}
