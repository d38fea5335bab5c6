{# The frame of the pages that need no sign-in. #}
{% extends "admin/base.html" %}
{% import "admin/macros/forms.html" as forms %}

{% block body %}
  <main class="public-page">
    <img src="{{ url_for('admin.static', filename='logo.svg') }}" alt="" width="64" height="64">
    <p class="public-name">Samplecase</p>
    <div class="card card-body">{% block content %}{% endblock %}</div>
    {{ forms.language_switch() }}
  </main>
{% endblock %}
