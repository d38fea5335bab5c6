{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Invite someone") %}
{% set submit_label = _("Invite") %}

{% block content %}
  {{ form.version() }}
  {{ forms.field(form.name, autocomplete="off") }}
  {{ forms.field(form.email, autocomplete="off") }}
  {{ forms.radio_group(form.role) }}
  <div class="field-row">{{ forms.field(form.owner_code) }}{{ forms.field(form.language) }}</div>
  {{ forms.switch(form.send_email) }}
{% endblock %}
