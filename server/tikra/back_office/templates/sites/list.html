{% extends "layouts/page.html" %}
{% block title %}{{ _("Sites") }}{% endblock %}
{% block subtitle %}{{ _("The places where your staff redeem services") }}{% endblock %}
{% block actions %}{{ ui.button_link("/back-office/sites/new", _("Add site"), "add", primary=true) }}{% endblock %}

{% block content %}
<section class="card">
  {% if sites.items %}
  {% call tables.table([_("Name"), _("Time zone"), _("Added")]) %}
    {% for site in sites.items %}
    <tr>
      <td class="cell-title"><a href="/back-office/sites/{{ site.id }}">{{ site.name }}</a></td>
      <td>{{ site.timezone | replace("_", " ") }}</td>
      <td data-label="{{ _('Added') }}">{{ translator.format_local_date(site.created_at) }}</td>
      <td class="cell-actions"><a class="link" href="/back-office/sites/{{ site.id }}">{{ _("Edit") }}</a></td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("site", _("No sites yet"), _("Add a site first. Each operator works at one.")) }}
  {% endif %}
  {{ tables.pagination(sites) }}
</section>
{% endblock %}
