{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block head %}{{ ui.stylesheet("imports") }}{{ ui.script("imports") }}{% endblock %}
