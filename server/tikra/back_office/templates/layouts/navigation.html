{% macro navigation_link(section, icon_name, label) %}
{% set is_current = section == current_section | default(request.url.path.split("/")[2]) %}
<a class="navigation-link" href="/back-office/{{ section }}" {% if is_current %}aria-current="page"{% endif %}>
  {{ ui.icon(icon_name ~ "-bold" if is_current else icon_name) }}{{ label }}
</a>
{% endmacro %}

<header class="sidebar">
  <a class="brand" href="/back-office/">
    <img src="{{ get_static_url('logo.svg') }}" alt="" width="38" height="38">
    <span><strong>Tikra</strong> <small>{{ _("Back office") }}</small></span>
  </a>
  <button class="menu-button" type="button" popovertarget="navigation" aria-label="{{ _('Menu') }}">
    {{ ui.icon("menu") }}
  </button>
  <nav class="navigation" id="navigation" aria-label="{{ _('Menu') }}" popover>
    <div class="navigation-group">
      {{ navigation_link("", "overview", _("Overview")) }}
      {{ navigation_link("customers", "customers", _("Customers")) }}
      {{ navigation_link("redemptions", "redemptions", _("Redemptions")) }}
      {{ navigation_link("tickets", "ticket", _("Tickets")) }}
      {{ navigation_link("imports", "upload", _("Import")) }}
      {{ navigation_link("services", "services", _("Services")) }}
      {{ navigation_link("staff", "staff", pgettext("section", "Staff")) }}
      {{ navigation_link("sites", "site", _("Sites")) }}
      {{ navigation_link("api-keys", "key", _("API keys")) }}
      {{ navigation_link("audit-log", "audit", _("Audit log")) }}
      {{ navigation_link("settings", "settings", _("Settings")) }}
    </div>
    <div class="navigation-group">
      {{ navigation_link("account", "account", _("My account")) }}
      {% set other_locale = "lt" if translator.locale == "en" else "en" %}
      {% set query = {"locale": other_locale, "next": current_path} %}
      <form method="post" action="/back-office/account/language?{{ query | urlencode }}">
        {{ forms.hidden_fields() }}
        <button class="navigation-link" lang="{{ other_locale }}">
          {{ ui.icon("language") }}{{ LANGUAGE_NAMES[other_locale] }}
        </button>
      </form>
      <form method="post" action="/back-office/sign-out">
        {{ forms.hidden_fields() }}
        <button class="navigation-link">{{ ui.icon("sign-out") }}{{ _("Sign out") }}</button>
      </form>
    </div>
  </nav>
</header>
