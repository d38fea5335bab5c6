{# A page sets `title` at its top level. #}
{% extends "admin/skeleton.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block site_head %}
  <meta name="csrf-token" content="{{ csrf_token() }}">
  <title>{{ title }} · Samplecase</title>
  {% for name in ["details", "lists", "stacked-table", "pickers", "uploaders", "overlays"] %}{{ ui.stylesheet(name) }}{% endfor %}
  {% block brand_stylesheet %}{% endblock %}
  {{ ui.script("main") }}
{% endblock %}

{% block body_attributes %}
  data-network-error="{{ _('The server cannot be reached. Check your connection and try again.') }}"
  data-session-error="{{ _('You are signed out. Sign in again in a new tab, then retry here.') }}"
  data-upload-error="{{ _('Wait until the upload has finished, then save.') }}"
{% endblock %}

{% block body_end %}
  <div class="notices d-print-none" role="status">
    {% for message in get_flashed_messages() %}<p class="notice">{{ message }}</p>{% endfor %}
  </div>
  {{ bootstrap.load_js() }}
{% endblock %}
