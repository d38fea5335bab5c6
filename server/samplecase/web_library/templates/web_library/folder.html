{% extends "web_library/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/library/macros.html" as library %}
{% from "web_library/macros.html" import document_list %}
{% set user = get_library_user() %}
{% set title = folder.name if folder else _("Library") %}
{% set subtitle = none if folder else user.company.name %}

{% block content %}
  {{ library.folder_breadcrumb(enclosing_folders, ".show_folder") if folder }}
  {{ library.folder_grid(subfolders, ".show_folder") if subfolders }}
  {{ document_list(_("Documents"), documents) if documents }}
  {{ document_list(_("Recent"), recent_documents, has_folder=true) if recent_documents }}
  {% if not subfolders and not documents %}
    {{ ui.empty_state(
      "folder2-open",
      _("This folder is empty") if folder else _("No documents yet"),
      _("Documents appear here when your administrator uploads them.")
    ) }}
  {% endif %}
  {% if not folder %}
    <form class="library-account" method="post" action="{{ url_for('web_library.sign_in.sign_out') }}">
      {{ forms.csrf_field() }}
      {{ ui.avatar(user.name) }}
      <span class="text-truncate">{{ user.name }}</span>
      <button class="btn btn-light">{{ _("Sign out") }}</button>
    </form>
  {% endif %}
{% endblock %}
