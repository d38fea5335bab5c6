{% extends "web_library/base.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Sign in to the library") %}

{% block body %}
  <main class="public-page">
    <img src="{{ url_for('admin.static', filename='logo.svg') }}" alt="" width="64" height="64">
    <p class="public-name">Samplecase</p>
    <form class="card field-stack" method="post" novalidate>
      <h1>{{ title }}</h1>
      <p class="public-advice">
        {{ _("Use the email and password of your Samplecase app.") }}
        {{ _("From then on, WeChat signs you in by itself.") if has_unbound_openid }}
      </p>
      {{ forms.csrf_field() }}
      {{ forms.field(form.email, autocomplete="username") }}
      {{ forms.field(form.password, autocomplete="current-password") }}
      <button class="btn btn-primary">{{ _("Sign in") }}</button>
      <a class="password-link" href="{{ url_for('admin.sign_in.send_password_link', site='library') }}">{{ _("Forgot password?") }}</a>
    </form>
  </main>
{% endblock %}
