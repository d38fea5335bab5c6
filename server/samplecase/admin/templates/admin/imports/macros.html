{% import "admin/macros/ui.html" as ui %}

{% macro job_name(job) %}{{ job.file_name or _("Photos") }}{% endmacro %}

{# current_index is 4 when every step is complete. #}
{% macro steps(current_index) %}
  <ol class="import-steps" aria-label="{{ _('Steps') }}">
    {% for label in [_("Upload"), _("Match columns"), _("Review"), _("Done")] %}
      <li class="{{ 'is-complete' if loop.index0 < current_index }}" {% if loop.index0 == current_index %}aria-current="step"{% endif %}>
        {{ ui.icon("check-circle-fill") if loop.index0 < current_index }}
        {{ ui.icon("record-circle-fill") if loop.index0 == current_index }}
        {{ label }}
      </li>
    {% endfor %}
  </ol>
{% endmacro %}

{#
  A file input that also takes dropped files. role is "spreadsheet" or "photos". The input has no
  name, because imports.js uploads its files.
#}
{% macro file_drop(role, icon_name, label, hint, max_megabytes) %}
  <div class="file-drop" data-file-drop="{{ role }}" data-max-megabytes="{{ max_megabytes }}"
       data-limit-message="{{ _('The limit is %(limit)d MB.', limit=max_megabytes) }}"
       data-count-message="{{ _('%(count)s files', count='{count}') }}">
    <input type="file" aria-label="{{ label }}" aria-describedby="{{ role }}-hint" title=""{{ ui.attributes(kwargs) }}>
    {{ ui.icon_box(icon_name) }}
    <h2>{{ label }}</h2>
    <strong class="file-drop-selection" role="status"></strong>
    <span class="file-drop-prompt">{{ _("Drop here, or click to choose") }}</span>
    <small id="{{ role }}-hint">{{ hint }}</small>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro photo_drop(label, max_megabytes) %}
  {% call file_drop("photos", "images", label, _("Name them by code (MG-101.jpg, MG-101-2.jpg) or list them in an Images column. A ZIP file works too."), max_megabytes, multiple=true, accept="image/*,.zip") %}
    <label class="text-button">
      <input class="visually-hidden" type="file" webkitdirectory>{{ ui.icon("folder2-open") }}{{ _("Choose a whole folder") }}
    </label>
  {% endcall %}
{% endmacro %}

{% macro upload_status() %}
  <p class="field-error" role="alert" data-upload-error></p>
  <label class="import-progress" hidden data-upload-progress>{{ _("Uploading…") }}<progress></progress></label>
{% endmacro %}

{% macro status_badge(job) %}
  {% if job.is_running %}
    {{ ui.badge(_("In progress"), "blue") }}
  {% elif job.status == "done" %}
    {{ ui.badge(_("Imported"), "green") }}
  {% elif job.status == "failed" %}
    {{ ui.badge(_("Failed"), "rose") }}
  {% else %}
    {{ ui.badge(_("Not imported yet"), "amber") }}
  {% endif %}
{% endmacro %}
