{% extends "admin/public_layout.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Forgot password?") %}

{% block content %}
  <form class="field-stack" method="post" novalidate>
    <h1>{{ title }}</h1>
    <p class="public-advice">{{ _("Enter your email and we will send you a link to set a new password.") }}</p>
    {{ forms.csrf_field() }}
    {{ forms.field(form.email, autocomplete="username", autofocus=true) }}
    <button class="btn btn-primary">{{ _("Send link") }}</button>
    <a class="text-center" href="{{ sign_in_url }}">{{ _("Back to sign-in") }}</a>
  </form>
{% endblock %}
