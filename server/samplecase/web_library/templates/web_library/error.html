{% extends "web_library/base.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block body %}
  <main class="public-page">
    <div class="empty-state">
      {{ ui.icon_box("signpost-split") }}
      <h1>{{ title }}</h1>
      <p>{{ advice }}</p>
      {{ ui.link_button(_("Go to the library"), url_for("web_library.pages.show_folder"), "primary") }}
    </div>
  </main>
{% endblock %}
