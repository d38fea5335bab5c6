{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/pickers.html" as pickers %}
{% set title = _("Edit %(name)s", name=category.name) if category else _("New category") %}
{% set submit_label = _("Save") %}

{% block content %}
  {{ forms.version_field(form, url_for(".list_categories")) }}
  {{ forms.field(form.name, autocomplete="off") }}
  {{ pickers.picker(form.parent_id, _("Search categories")) }}
{% endblock %}
