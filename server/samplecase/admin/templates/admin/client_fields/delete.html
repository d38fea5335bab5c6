{% extends "admin/delete_dialog.html" %}
{% set title = _("Delete %(name)s?", name=field_def.label) %}

{% block content %}
  {% if client_count %}
    <p>{{ ngettext("%(num)d client has a value in this field. It will be erased for good.", "%(num)d clients have a value in this field. These will be erased for good.", client_count) }}</p>
  {% else %}
    <p>{{ _("No client has a value in this field.") }}</p>
  {% endif %}
{% endblock %}
