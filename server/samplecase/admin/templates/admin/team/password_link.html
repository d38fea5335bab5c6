{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Reset password") if user.password_hash else _("Email the invitation") %}
{% set submit_label = _("Email the link") %}

{% block content %}
  <p>{{ _("With this link, %(name)s chooses a password. It works once and for %(days)d days.", name=user.name, days=link_days) }}</p>
  {{ forms.copyable_link(_("Password link"), create_password_link(user)) }}
{% endblock %}
