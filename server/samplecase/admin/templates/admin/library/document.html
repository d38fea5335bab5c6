{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/pickers.html" as pickers %}
{% import "admin/library/macros.html" as library %}
{% import "admin/library/uploads.html" as uploads %}
{% set title = document.title %}
{% set folder_id = folder.id if folder else none %}
{# The version in a URL makes the page load the file again after an upload. #}
{% set file_url = url_for(".download_document", document_id=document.id, version=document.version) %}

{% block head %}{{ ui.stylesheet("library") }}{{ ui.script("library") }}{% endblock %}

{% block content %}
  {% call ui.page_header(title, url_for("admin.library.show_folder", folder_id=folder_id)) %}
    {{ ui.dialog_button(_("Delete"), url_for("admin.library.delete_selected_documents", folder_id=folder_id, id=document.id), "soft-danger") }}
    {{ ui.link_button(_("Download"), file_url, icon_name="download", download=true) }}
    {{ uploads.upload_button(_("Upload new version")) }}
  {% endcall %}
  {{ uploads.upload_queue(url_for(".upload_version", document_id=document.id), _("Drop a file to upload it as the new version")) }}
  <div class="columns">
    {% call forms.page_form(form) %}
      {% call ui.card(_("Details")) %}
        {{ forms.field(form.title, autocomplete="off") }}
        {{ forms.field(form.folder) }}
      {% endcall %}
      {% call ui.card(_("Attached to products"), _("The app lists this document on these products, and downloads it at sync so that it opens offline.")) %}
        {{ pickers.picker(form.product_ids, _("Search products"), is_label_hidden=true) }}
      {% endcall %}
    {% endcall %}
    <div id="current-file" data-upload-target>
      {% call ui.card(_("Current file"), action=ui.badge(_("Version %(number)d", number=document.version), "accent")) %}
        {% if page_sizes %}
          <img class="document-preview" draggable="false" alt="{{ _('Page %(number)d', number=1) }}" width="{{ page_sizes[0].width }}" height="{{ page_sizes[0].height }}"
               src="{{ url_for('.download_first_page', document_id=document.id, version=document.version) }}">
        {% elif document.kind == "pdf" %}
          {{ ui.banner(_("The pages cannot be shown. The file may be damaged or need a password.")) }}
        {% elif document.kind == "image" %}
          <img class="document-preview" draggable="false" src="{{ file_url }}" alt="{{ title }}">
        {% elif document.kind == "video" %}
          <video class="document-preview" src="{{ file_url }}" controls preload="metadata"></video>
        {% else %}
          <div class="document-preview document-placeholder">{{ library.document_icon(document) }}</div>
        {% endif %}
        <dl class="details">
          {{ ui.detail(_("File name"), document.file_name) }}
          {{ ui.detail(_("Type"), library.document_summary(document)) }}
          {{ ui.detail(_("Number of pages"), page_sizes | length) }}
          {{ ui.detail(_("Last change"), document.updated_at | timestamp) }}
        </dl>
      {% endcall %}
    </div>
  </div>
{% endblock %}
