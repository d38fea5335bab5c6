{% extends "admin/public_layout.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Set a new password") if user.password_hash else _("Join %(company)s", company=user.company.name) %}

{% block content %}
  <form class="field-stack" method="post" novalidate>
    <h1>{{ title }}</h1>
    <p class="public-advice">{{ _("Choose the password for %(email)s.", email=user.email) }}</p>
    {{ forms.csrf_field() }}
    {# Tells a password manager which account the password belongs to. #}
    <input hidden autocomplete="username" value="{{ user.email }}">
    {{ forms.field(form.password, autocomplete="new-password", autofocus=true) }}
    <button class="btn btn-primary">{{ _("Set password") }}</button>
  </form>
{% endblock %}
