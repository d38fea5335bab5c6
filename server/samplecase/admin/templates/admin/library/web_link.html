{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Link for WeChat") %}

{% block content %}
  <p>{{ _("Add this link to the menu of your WeChat public account. It also works in any browser. Only your team can sign in.") }}</p>
  {{ forms.copyable_link(title, config.PUBLIC_URL ~ url_for("web_library.pages.show_folder")) }}
{% endblock %}
