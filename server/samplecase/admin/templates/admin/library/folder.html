{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% import "admin/library/macros.html" as library %}
{% import "admin/library/uploads.html" as uploads %}
{% set title = enclosing_folders[-1].name if folder_id else _("Library") %}

{% block head %}{{ ui.stylesheet("folders") }}{{ ui.stylesheet("library") }}{{ ui.script("library") }}{% endblock %}

{% macro document_table(label, documents, is_selectable=false, has_folder=false) %}
  {% call lists.table(label, is_stacked=true) %}
    <thead>
      <tr>
        {{ lists.select_page_cell() if is_selectable }}
        <th>{{ _("Title") }}</th>
        <th class="numeric">{{ _("Version") }}</th>
        <th class="numeric">{{ _("Last change") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for document in documents %}
        <tr>
          {{ lists.select_row_cell(document.id, document.title) if is_selectable }}
          <td>{{ library.document_row_summary(document, has_folder) }}</td>
          <td class="numeric secondary-cell">{{ document.version }}</td>
          <td class="numeric secondary-cell">{{ document.updated_at | relative_time }}</td>
        </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endmacro %}

{% block content %}
  {% call ui.page_header(title) %}
    {% if folder_id %}
      {{ ui.dialog_button(_("Delete folder"), url_for(".delete_folder", folder_id=folder_id), "soft-danger") }}
      {{ ui.dialog_button(_("Rename or move"), url_for(".edit_folder", folder_id=folder_id)) }}
    {% else %}
      {{ ui.dialog_button(_("Link for WeChat"), url_for(".show_web_library_link"), icon_name="wechat") }}
    {% endif %}
    {{ ui.dialog_button(_("New folder"), url_for(".create_folder", parent_id=folder_id), icon_name="folder-plus") }}
    {{ uploads.upload_button(_("Upload files"), is_multiple=true) }}
  {% endcall %}
  {{ library.folder_breadcrumb(enclosing_folders, ".show_folder") if folder_id }}
  {{ lists.filter_bar(filters, _("Search the library")) }}
  {{ uploads.upload_queue(url_for("admin.documents.upload_document", folder_id=folder_id), _("Drop files to add them to %(name)s", name=title)) }}
  <div class="card-stack" id="folder-contents" data-filtered data-upload-target>
    {{ library.folder_grid(subfolders, ".show_folder") if subfolders }}
    {% if page.rows or filters.search %}
      {% if subfolders %}<h2 class="section-label">{{ _("Documents") }}</h2>{% endif %}
      {% call lists.results(page) %}
        {% call lists.bulk_bar(page) %}
          {{ lists.bulk_action(_("Move"), url_for(".move_selected_documents", folder_id=folder_id)) }}
          {{ lists.bulk_action(_("Delete"), url_for(".delete_selected_documents", folder_id=folder_id)) }}
        {% endcall %}
        {{ document_table(_("Documents"), page.rows, is_selectable=true, has_folder=filters.search) }}
      {% endcall %}
    {% elif not subfolders %}
      <div class="card">
        {{ ui.empty_state(
          "folder2-open",
          _("This folder is empty") if folder_id else _("No documents yet"),
          _("Upload or drop PDF, Office, picture and video files here. Your team gets a notification for each one.")
        ) }}
      </div>
    {% endif %}
    {% if recent_documents %}
      <h2 class="section-label">{{ _("Recent") }}</h2>
      <div class="card card-flush">{{ document_table(_("Recent"), recent_documents, has_folder=true) }}</div>
    {% endif %}
  </div>
{% endblock %}
