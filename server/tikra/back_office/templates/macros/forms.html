{% import "macros/components.html" as ui %}

{# Every POST form needs these. The nonce tells a double submit from a second, identical form. #}
{% macro hidden_fields() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
<input type="hidden" name="nonce" value="{{ generate_nonce() }}">
{% endmacro %}

{# A form in a card. The body of the call block holds the fields. Other arguments become attributes. #}
{% macro card(form, submit_label, cancel_href=none, destructive=false) %}
<form class="card form" method="post" novalidate{{ kwargs | xmlattr }}>
  {{ hidden_fields() }}
  {% for message in form.form_errors %}
  {{ ui.notice(message, "error") }}
  {% endfor %}
  {{ caller() }}
  <div class="form-actions">
    <button class="button {{ 'button-destructive' if destructive else 'button-primary' }}">{{ submit_label }}</button>
    {% if cancel_href %}
    {{ ui.button_link(cancel_href, _("Cancel")) }}
    {% endif %}
  </div>
</form>
{% endmacro %}

{% macro field_messages(form_field) %}
<div class="field-messages" id="{{ form_field.id }}-messages">
  {%- for message in form_field.errors %}
  <p class="field-error">{{ ui.icon("warning-bold") }}{{ message }}</p>
  {%- endfor %}
  {%- if form_field.description %}
  <p class="field-description">{{ _(form_field.description) }}</p>
  {%- endif -%}
</div>
{% endmacro %}

{# An input or a select, with its label and messages. Other arguments become its attributes. #}
{% macro field(form_field, mark_optional=true) %}
<div class="field" data-field="{{ form_field.name }}">
  <div class="field-heading">
    <label class="label" for="{{ form_field.id }}">{{ _(form_field.label.text) }}</label>
    {% if form_field.flags.optional and mark_optional %}
    <span class="field-description">{{ _("Optional") }}</span>
    {% endif %}
  </div>
  <div class="field-control">
    {{ form_field(
      class="input",
      aria_describedby=form_field.id ~ "-messages",
      aria_invalid="true" if form_field.errors else "false",
      **dict({"autocomplete": "off"}, **kwargs)
    ) }}
    {% if form_field.type == "PasswordField" %}
    <button class="password-toggle" type="button" data-toggles-password="{{ form_field.id }}" aria-label="{{ _('Show characters') }}" aria-pressed="false">
      {{ ui.icon("eye") }}{{ ui.icon("eye-slash") }}
    </button>
    {% endif %}
  </div>
  {{ field_messages(form_field) }}
</div>
{% endmacro %}

{# descriptions maps an option's value to the text under its label. #}
{% macro radio_group(form_field, descriptions={}) %}
<fieldset class="field" data-field="{{ form_field.name }}" aria-describedby="{{ form_field.id }}-messages">
  <legend class="label">{{ _(form_field.label.text) }}</legend>
  <div class="options">
    {% for option in form_field %}
    <label class="option">
      {{ option() }}
      <span>
        {{ option.label.text }}
        {% if option.data in descriptions %}
        <span class="field-description">{{ descriptions[option.data] }}</span>
        {% endif %}
      </span>
    </label>
    {% endfor %}
  </div>
  {{ field_messages(form_field) }}
</fieldset>
{% endmacro %}

{% macro checkbox(form_field) %}
<label class="option" data-field="{{ form_field.name }}">
  {{ form_field() }}
  <span>
    {{ _(form_field.label.text) }}
    <span class="field-description">{{ _(form_field.description) }}</span>
  </span>
</label>
{% endmacro %}

{# A button that posts to action at once. #}
{% macro post_button(action, label, class="link") %}
<form class="inline-form" method="post" action="{{ action }}">
  {{ hidden_fields() }}
  <button class="{{ class }}">{{ label }}</button>
</form>
{% endmacro %}

{# A button that posts to action after a confirmation dialog. #}
{% macro confirm_button(action, label, title, text, confirm_label, class="link") %}
{% set dialog_id = "dialog" ~ action | replace("/", "-") %}
<button class="{{ class }}" type="button" data-opens-dialog="{{ dialog_id }}">{{ label }}</button>
<dialog class="dialog" id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-title" closedby="any">
  <form method="post" action="{{ action }}">
    {{ hidden_fields() }}
    {{ ui.icon_tile("warning", "error") }}
    <h2 id="{{ dialog_id }}-title">{{ title }}</h2>
    <p class="secondary">{{ text }}</p>
    <div class="form-actions">
      <button class="button button-destructive">{{ confirm_label }}</button>
      <button class="button" formmethod="dialog" autofocus>{{ _("Cancel") }}</button>
    </div>
  </form>
</dialog>
{% endmacro %}

{% macro search(text="") %}
<form class="search" method="post" action="/back-office/customers" role="search">
  {{ hidden_fields() }}
  <input class="input" type="search" name="text" value="{{ text }}" placeholder="{{ _('Find a code or customer') }}" aria-label="{{ _('Find a code or customer') }}" autocomplete="off" spellcheck="false">
  <button aria-label="{{ _('Search') }}">{{ ui.icon("search") }}</button>
</form>
{% endmacro %}

{# The fields of form as the filters of a list. On a phone they are collapsed until one is set. #}
{% macro filters(form) %}
{% set is_filtered = form.errors or form.data.values() | select | list %}
<form class="card filters" novalidate aria-label="{{ _('Filters') }}">
  <button class="filters-toggle" type="button" aria-expanded="{{ 'true' if is_filtered else 'false' }}" data-toggles-expanded>
    {{ ui.icon("filter") }}{{ _("Filters") }}
  </button>
  <div class="filters-fields">
    {% for form_field in form %}
    {{ field(form_field, mark_optional=false) }}
    {% endfor %}
    <div class="filters-actions">
      <button class="button button-primary">{{ _("Apply") }}</button>
      {% if is_filtered %}
      {{ ui.button_link(request.url.path, _("Clear")) }}
      {% endif %}
    </div>
  </div>
</form>
{% endmacro %}
