{% extends "admin/dialog.html" %}
{% set title = _("Reactivate %(name)s?", name=user.name) %}
{% set submit_label = _("Reactivate") %}

{% block content %}
  <p>{{ _("They can sign in again and send any work that is still on their device.") }}</p>
{% endblock %}
