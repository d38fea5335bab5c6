{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Rename or move") if folder else _("New folder") %}
{% set submit_label = _("Save") %}

{% block content %}
  {{ forms.version_field(form, url_for(".show_folder")) }}
  {{ forms.field(form.name, autocomplete="off") }}
  {{ forms.field(form.parent_path) }}
{% endblock %}
