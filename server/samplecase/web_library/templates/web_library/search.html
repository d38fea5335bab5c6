{% extends "web_library/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% from "web_library/macros.html" import document_list %}
{% set title = _("Search") %}

{% block content %}
  {% if documents %}
    {{ document_list(ngettext("%(num)d document", "%(num)d documents", documents | length), documents, has_folder=true) }}
  {% else %}
    {% call ui.empty_state("search", _("Nothing found"), _("Try other words, or look through the folders.")) %}
      {{ ui.link_button(_("Go to the library"), back_url) }}
    {% endcall %}
  {% endif %}
{% endblock %}
