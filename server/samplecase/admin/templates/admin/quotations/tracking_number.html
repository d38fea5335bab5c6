{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Tracking number for %(number)s", number=quotation.number) %}
{% set submit_label = _("Save") %}

{% block content %}
  {{ forms.version_field(form, url_for(".show_quotation", quotation_id=quotation.id)) }}
  {{ forms.field(form.tracking_number, autocomplete="off") }}
{% endblock %}
