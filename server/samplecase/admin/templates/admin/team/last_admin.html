{% extends "admin/dialog.html" %}
{% set title = _("%(name)s cannot be deactivated", name=user.name) %}

{% block content %}
  <p>{{ _("This is the only administrator. Make someone else an administrator first.") }}</p>
{% endblock %}
