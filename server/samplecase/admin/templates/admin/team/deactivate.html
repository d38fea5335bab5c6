{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Deactivate %(name)s?", name=user.name) %}
{% set submit_label = _("Deactivate") %}
{% set is_destructive = true %}

{% block content %}
  <p>{{ _("They can no longer sign in or sync. Their submitted quotations stay, and you can reactivate them at any time.") }}</p>
  {% if client_count %}
    <p>{{ ngettext("They look after %(num)d client.", "They look after %(num)d clients.", client_count) }}</p>
    {{ forms.field(form.new_owner_id) }}
  {% endif %}
{% endblock %}
