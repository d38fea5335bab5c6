{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Assign %(name)s", name=only_client.name) if only_client else ngettext("Assign %(num)d client", "Assign %(num)d clients", client_count) %}
{% set submit_label = _("Assign") %}

{% block content %}
  <p>{{ _("At the next sync, a client moves to the new salesperson’s app and leaves the previous one’s.") }}</p>
  {{ forms.field(form.owner_id) }}
{% endblock %}
