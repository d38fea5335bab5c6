{% extends "admin/public_layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block content %}
  <div class="empty-state">
    {{ ui.icon_box(icon_name) }}
    <h1>{{ title }}</h1>
    <p>{{ advice }}</p>
    {{ ui.link_button(link_label, link_url) if link_url }}
  </div>
{% endblock %}
