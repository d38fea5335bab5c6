{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Edit %(name)s", name=client.name) if client else _("New client") %}
{% set is_narrow = true %}

{% block content %}
  {{ ui.page_header(title, url_for(".show_client", client_id=client.id) if client else url_for(".list_clients")) }}
  {% call forms.page_form(form) %}
    {% call ui.card() %}
      {{ forms.field(form.name, autofocus=not client) }}
      <div class="field-row">{{ forms.field(form.contact) }}{{ forms.field(form.owner_id) }}</div>
      <div class="field-row">{{ forms.switch(form.important) }}{{ forms.switch(form.active) }}</div>
    {% endcall %}
    {% if field_defs %}
      {% call ui.card(_("Details"), _("A hidden value is masked in the app and never printed.")) %}
        {% for field_def in field_defs %}
          {% set hide_name = "hide_" ~ field_def.key %}
          <div class="hideable-field">
            {{ forms.field(form["custom_" ~ field_def.key]) }}
            {{ forms.switch(form[hide_name], aria_label=_("Hide %(label)s", label=field_def.label)) if hide_name in form }}
          </div>
        {% endfor %}
      {% endcall %}
    {% endif %}
  {% endcall %}
{% endblock %}
