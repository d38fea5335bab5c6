{% extends "admin/public_layout.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Sign in to the back office") %}

{% block content %}
  <form class="field-stack" method="post" novalidate>
    <h1>{{ title }}</h1>
    {{ forms.csrf_field() }}
    {{ forms.field(form.email, autocomplete="username", autofocus=not form.email.data) }}
    {{ forms.field(form.password, autocomplete="current-password") }}
    <button class="btn btn-primary">{{ _("Sign in") }}</button>
    <a class="text-center" href="{{ url_for('.send_password_link') }}">{{ _("Forgot password?") }}</a>
  </form>
{% endblock %}
