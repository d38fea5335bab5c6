{# A page sets `title` at its top level. Tokens and controls are the back office's. #}
{% extends "admin/skeleton.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block site_head %}
  <meta name="color-scheme" content="light dark">
  <title>{{ title }}</title>
  {{ ui.stylesheet("folders") }}
  {% for file_name in ["theme.css", "library.css"] %}
    <link rel="stylesheet" href="{{ url_for('web_library.static', filename=file_name) }}">
  {% endfor %}
{% endblock %}
