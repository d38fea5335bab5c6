{# Form parts. Extra keyword arguments of a field become attributes of its input. #}
{% import "admin/macros/ui.html" as ui %}

{% macro csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{# Shows the field's first error, or else its description. #}
{% macro field_message(field) %}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-message">{{ field.errors[0] }}</p>
  {% elif field.description %}
    <p class="field-hint" id="{{ field.id }}-message">{{ field.description }}</p>
  {% endif %}
{% endmacro %}

{% macro control(field) %}
  {{ field(
    class="form-select" if field.choices is defined else "form-control",
    aria_invalid="true" if field.errors else false,
    aria_describedby=field.id ~ "-message" if field.errors or field.description else false,
    **kwargs
  ) }}
{% endmacro %}

{% macro field(field) %}
  <div class="field">
    {{ field.label(class="form-label") }}
    {{ control(field, **kwargs) }}
    {{ field_message(field) }}
  </div>
{% endmacro %}

{% macro switch(field) %}
  <div class="field form-check form-switch">
    {{ field(class="form-check-input", role="switch", aria_describedby=field.id ~ "-message" if field.description else false, **kwargs) }}
    {{ field.label(class="form-check-label") }}
    {{ field_message(field) }}
  </div>
{% endmacro %}

{% macro radio_group(field) %}
  <fieldset class="field">
    <legend class="form-label">{{ field.label.text }}</legend>
    <div class="radio-group">
      {% for option in field %}<label>{{ option(class="form-check-input") }}{{ option.label.text }}</label>{% endfor %}
    </div>
    {{ field_message(field) }}
  </fieldset>
{% endmacro %}

{% macro color(field) %}
  <div class="field">
    {{ field.label(class="form-label") }}
    <div class="color-field" data-color-field>
      <input type="color" class="form-control form-control-color" value="{{ '#000000' if field.errors else field.data }}"
             aria-label="{{ _('Choose a color') }}">
      {{ control(field, spellcheck="false") }}
    </div>
    {{ field_message(field) }}
  </div>
{% endmacro %}

{% macro copyable_link(label, url) %}
  <div class="copyable-link">
    <input class="form-control" readonly value="{{ url }}" aria-label="{{ label }}">
    <button type="button" class="btn btn-soft" data-copied-message="{{ _('Link copied') }}">{{ ui.icon("copy") }}{{ _("Copy link") }}</button>
  </div>
{% endmacro %}

{# The version of an EditForm, and the choice after a stale save. page_url shows the stored values. #}
{% macro version_field(form, page_url) %}
  {{ form.version() }}
  {% if form.version.errors %}
    {% call ui.banner(_("Someone else changed this while you were editing"), role="alert") %}
      <p>
        {{ _("Nothing was saved, and what you typed is still here.") }}
        <a href="{{ page_url }}" target="_blank">{{ _("See their version in a new tab") }}</a>
      </p>
      <label class="form-check">
        <input class="form-check-input" type="checkbox" name="overwritten_version" value="{{ form.stored_version }}">
        {{ _("Replace their changes with mine when I save") }}
      </label>
    {% endcall %}
  {% endif %}
{% endmacro %}

{# A page's main form, with a save bar. Its view answers with finish_form or, to refuse, render_form. #}
{% macro page_form(form) %}
  <form class="card-stack" id="page-form" method="post" action="{{ request.full_path }}" novalidate>
    {{ csrf_field() }}
    {{ version_field(form, request.path) if "version" in form }}
    {% if form.is_submitted() and "version" not in form.errors %}
      {{ ui.banner(_("Nothing was saved. Check the marked fields."), "rose", "exclamation-circle", role="alert") }}
    {% endif %}
    {{ caller() }}
    <div class="save-bar">
      <span class="when-changed">{{ _("Unsaved changes") }}</span>
      <button type="button" class="btn btn-light when-changed" data-discard>{{ _("Discard") }}</button>
      <button class="btn btn-primary">{{ _("Save") }}</button>
    </div>
  </form>
{% endmacro %}

{% macro language_switch() %}
  <form class="language-switch" method="post"
        action="{{ url_for('admin.sign_in.change_language', next=request.full_path.removesuffix('?')) }}">
    {{ csrf_field() }}
    {{ ui.icon("globe") }}
    {% for language, name in language_names.items() %}
      <button name="language" value="{{ language }}" lang="{{ language }}"
              aria-pressed="{{ (language == get_locale().language) | lower }}">{{ name }}</button>
    {% endfor %}
  </form>
{% endmacro %}
