{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Edit %(name)s", name=tag.name) if tag else _("New tag") %}
{% set submit_label = _("Save") %}

{% block content %}
  {{ forms.version_field(form, url_for("admin.categories.list_categories")) }}
  {{ forms.field(form.name, autocomplete="off") }}
  {{ forms.color(form.color) }}
{% endblock %}
