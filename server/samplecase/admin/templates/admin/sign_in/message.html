{% extends "admin/public_layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block content %}
  {% call ui.page_message(icon_name, title) %}
    <p>{{ advice }}</p>
    {{ ui.link_button(link_label, link_url) if link_url }}
  {% endcall %}
{% endblock %}
