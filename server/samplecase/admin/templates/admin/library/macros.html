{# Documents and folders, in the back office and the web library. #}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}

{% set ICONS_AND_TONES_BY_KIND = {
  "pdf": ("file-earmark-text", "rose"),
  "text": ("file-earmark", "blue"),
  "spreadsheet": ("grid", "green"),
  "presentation": ("easel", "amber"),
  "image": ("image", "cyan"),
  "video": ("play-btn", "violet"),
} %}

{% macro document_icon(document) -%}
  {{ ui.icon_box(*ICONS_AND_TONES_BY_KIND[document.kind]) }}
{%- endmacro %}

{% macro document_summary(document, has_folder=false) -%}
  {% set labels_by_kind = {
    "pdf": "PDF",
    "text": _("Document"),
    "spreadsheet": _("Spreadsheet"),
    "presentation": _("Presentation"),
    "image": _("Image"),
    "video": _("Video"),
  } -%}
  {{ labels_by_kind[document.kind] }} · {{ document.size | file_size }}
  {%- if has_folder and document.folder %} · {{ document.folder | replace("/", " / ") }}{% endif %}
{%- endmacro %}

{% macro document_row_summary(document, has_folder) %}
  {% set url = url_for("admin.documents.edit_document", document_id=document.id) %}
  {{ lists.row_summary(document_icon(document), document.title, document_summary(document, has_folder), url) }}
{% endmacro %}

{# Each card links to endpoint with its folder_id. #}
{% macro folder_grid(summaries, endpoint) %}
  <h2 class="section-label">{{ _("Folders") }}</h2>
  <div class="folder-grid">
    {% for summary in summaries %}
      <a class="card folder-card" href="{{ url_for(endpoint, folder_id=summary.folder.id) }}">
        {{ ui.icon("folder-fill") }}
        <span>
          <strong>{{ summary.folder.name }}</strong>
          <small>{{ ngettext("%(num)d document", "%(num)d documents", summary.document_count) }}</small>
        </span>
      </a>
    {% endfor %}
  </div>
{% endmacro %}

{# enclosing_folders runs from the top level down to the current folder. #}
{% macro folder_breadcrumb(enclosing_folders, endpoint) %}
  <nav class="folder-breadcrumb" aria-label="{{ _('Location') }}">
    <a href="{{ url_for(endpoint) }}">{{ _("Library") }}</a>
    {% for folder in enclosing_folders %}
      {{ ui.icon("chevron-right") }}
      {% if loop.last %}
        <span aria-current="page">{{ folder.name }}</span>
      {% else %}
        <a href="{{ url_for(endpoint, folder_id=folder.id) }}">{{ folder.name }}</a>
      {% endif %}
    {% endfor %}
  </nav>
{% endmacro %}
