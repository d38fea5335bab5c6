{% extends "web_library/base.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block body %}
  <main class="public-page">
    {% call ui.page_message("signpost-split", title) %}
      <p>{{ advice }}</p>
      {{ ui.link_button(_("Go to the library"), url_for("web_library.pages.show_folder"), "primary") }}
    {% endcall %}
  </main>
{% endblock %}
