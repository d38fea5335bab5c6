{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Edit %(name)s", name=field_def.label) if field_def else _("New field") %}
{% set submit_label = _("Save") %}

{% block content %}
  {{ forms.version_field(form, url_for(".list_fields")) }}
  <div class="field-row">{{ forms.field(form.label) }}{{ forms.field(form.type) }}</div>
  <div class="when-choice-type">{{ forms.field(form.options, rows=4) }}</div>
  {{ forms.switch(form.hideable) }}
{% endblock %}
