{# Controls for a PickerField and a MediaField. #}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% set MAX_LISTED_OPTIONS = 200 %}

{% macro option_content(option) %}
  {{ ui.thumbnail(option.image_ids | first) if option.image_ids is not none }}
  {{ ui.color_dot(option.color) if option.color }}
  <span class="option-label">{{ option.label }}{% if option.detail %} <small>{{ option.detail }}</small>{% endif %}</span>
{% endmacro %}

{% macro selected_item(field_name, value, label) %}
  <li data-item>
    <input type="hidden" name="{{ field_name }}" value="{{ value }}">
    {{ caller() }}
    {{ ui.icon_button("x-lg", _("Remove %(name)s", name=label), data_remove_item=true) }}
  </li>
{% endmacro %}

{% macro selected_option(field_name, option) %}
  {% call selected_item(field_name, option.id, option.label) %}{{ option_content(option) }}{% endcall %}
{% endmacro %}

{# With is_creatable, a category or tag picker offers to create the name that was typed. #}
{% macro picker(field, placeholder, is_label_hidden=false, is_creatable=false) %}
  {% set options = field.load_selected_options(MAX_LISTED_OPTIONS) %}
  {% set unlisted_ids = field.data[MAX_LISTED_OPTIONS:] %}
  <div class="field picker picker-{{ field.source_name }}" data-picker="{{ field.name }}" {{ "data-multiple" if field.multiple }}
       data-url="{{ url_for('admin.pickers.search_options', source_name=field.source_name, creatable=1 if is_creatable else none) }}">
    {{ field.label(class="visually-hidden" if is_label_hidden else "form-label") }}
    <div class="search-field">
      {{ ui.icon("search") }}
      <input class="form-control" id="{{ field.id }}" placeholder="{{ placeholder }}" autocomplete="off" role="combobox"
             aria-autocomplete="list" aria-expanded="false" aria-controls="{{ field.id }}-options"
             {% if field.errors %}aria-invalid="true" aria-describedby="{{ field.id }}-message"{% endif %}>
      <ul class="picker-options" id="{{ field.id }}-options" role="listbox" aria-label="{{ _('Suggestions') }}" tabindex="-1" hidden></ul>
    </div>
    <ul class="picker-selection" data-items>
      {%- for option in options %}{{ selected_option(field.name, option) }}{% endfor -%}
      {% if unlisted_ids %}
        {% set label = _("%(count)s more", count=unlisted_ids | length | number) %}
        {% call selected_item(field.name, unlisted_ids | join(" "), label) %}
          <span class="option-label">{{ label }}</span>
        {% endcall %}
      {% endif -%}
    </ul>
    {{ forms.field_message(field) }}
  </div>
{% endmacro %}

{% macro media_item(field_name, media_id, kind) %}
  <li class="media-item" data-item>
    <input type="hidden" name="{{ field_name }}" value="{{ media_id }}">
    {% if kind == "audio" %}
      <audio controls preload="metadata" src="{{ media_id | media_url('original') }}"></audio>
    {% else %}
      <img src="{{ media_id | media_url }}" alt="{{ _('Uploaded picture') }}">
    {% endif %}
    <div class="media-actions">
      {{ ui.icon_button("chevron-left", _("Move earlier"), data_move_item="previous") }}
      {{ ui.icon_button("chevron-right", _("Move later"), data_move_item="next") }}
      {{ ui.icon_button("trash", _("Remove"), data_remove_item=true) }}
    </div>
  </li>
{% endmacro %}

{% macro uploader(field, prompt, is_label_hidden=false) %}
  <fieldset class="field uploader uploader-{{ field.kind }}" id="{{ field.id }}" data-uploader {{ "data-multiple" if field.multiple }}
            data-url="{{ url_for('admin.media.upload_media', kind=field.kind, field=field.name) }}">
    <legend class="{{ 'visually-hidden' if is_label_hidden else 'form-label' }}">{{ field.label.text }}</legend>
    <div class="uploader-items">
      <ul data-items>{% for media_id in field.data %}{{ media_item(field.name, media_id, field.kind) }}{% endfor %}</ul>
      <label class="drop-zone">
        <input type="file" class="visually-hidden" accept="{{ field.kind }}/*" {{ "multiple" if field.multiple }}>
        {{ ui.icon("upload") }}<span class="spinner-border spinner-border-sm" aria-hidden="true"></span>{{ prompt }}
      </label>
    </div>
    <p class="field-error" role="alert" data-upload-errors></p>
    {{ forms.field_message(field) }}
  </fieldset>
{% endmacro %}
