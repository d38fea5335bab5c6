{% extends "admin/layout.html" if has_menu else "admin/public_layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block content %}
  {% call ui.page_message("signpost-split", title) %}
    <p data-error-message>{{ advice }}</p>
    {{ ui.link_button(_("Go to the dashboard"), url_for("admin.dashboard.show_dashboard")) }}
  {% endcall %}
{% endblock %}
