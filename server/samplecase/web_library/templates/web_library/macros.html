{% import "admin/macros/ui.html" as ui %}
{% import "admin/library/macros.html" as library %}

{% macro document_list(label, documents, has_folder=false) %}
  <h2 class="section-label">{{ label }}</h2>
  <div class="card card-flush">
    {% for document in documents %}
      <a class="document-row" href="{{ url_for('.show_document', document_id=document.id) }}">
        {{ library.document_icon(document) }}
        <span class="document-text">
          <strong>{{ document.title }}</strong>
          <small>{{ library.document_summary(document, has_folder) }}</small>
        </span>
        {{ ui.icon("chevron-right") }}
      </a>
    {% endfor %}
  </div>
{% endmacro %}
