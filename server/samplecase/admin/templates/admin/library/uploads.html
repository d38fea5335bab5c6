{# The controls that library.js drives. A page has one of each. #}
{% import "admin/macros/ui.html" as ui %}

{% macro upload_button(label, is_multiple=false) %}
  <label class="btn btn-primary upload-button">
    <input type="file" class="visually-hidden" accept="{{ get_document_upload_rules().accept }}"
           {{ "multiple" if is_multiple }} data-upload-input>
    {{ ui.icon("upload") }}{{ label }}
  </label>
{% endmacro %}

{% macro upload_queue(url, drop_message) %}
  {% set rules = get_document_upload_rules() %}
  <ul class="card upload-queue" id="upload-queue" aria-live="polite" data-url="{{ url }}" data-accept="{{ rules.accept }}"
      data-type-message="{{ rules.type_message }}" data-max-bytes="{{ rules.max_bytes }}" data-size-message="{{ rules.size_message }}"
      data-saving-message="{{ _('Saving the file…') }}" data-done-message="{{ _('Uploaded') }}"></ul>
  <template id="upload-row">
    <li data-state="active" aria-busy="true">
      <span class="when-active">{{ ui.icon_box("upload") }}</span>
      <span class="when-done">{{ ui.icon_box("check-lg", "green") }}</span>
      <span class="when-failed">{{ ui.icon_box("exclamation-lg", "rose") }}</span>
      <div>
        <strong data-file-name></strong>
        <small data-status>{{ _("Waiting…") }}</small>
        <progress class="when-active" value="0" aria-label="{{ _('Upload progress') }}"></progress>
      </div>
      <button type="button" class="btn btn-light" data-retry hidden>{{ _("Retry") }}</button>
      <span class="when-active">{{ ui.icon_button("x-lg", _("Cancel upload"), data_remove_upload=true) }}</span>
      <span class="when-settled">{{ ui.icon_button("x-lg", _("Close"), data_remove_upload=true) }}</span>
    </li>
  </template>
  <div class="drop-overlay" id="drop-overlay" hidden><p>{{ ui.icon("upload") }}{{ drop_message }}</p></div>
{% endmacro %}
