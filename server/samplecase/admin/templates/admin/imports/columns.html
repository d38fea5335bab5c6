{% extends "admin/imports/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/lists.html" as lists %}
{% import "admin/imports/macros.html" as imports %}
{% set title = _("Match the columns of %(name)s", name=job.file_name) %}

{% macro detail_input(field, label, class_name) %}
  <div class="{{ class_name }}">
    {{ forms.control(field, placeholder=field.label.text, aria_label=label ~ ": " ~ field.label.text, autocomplete="off", **kwargs) }}
  </div>
{% endmacro %}

{% macro column_row(column, column_form) %}
  {% set label = column.label | translate_column_label %}
  <tr>
    <th scope="row">
      {{ label }}
      {% if column.sheet_names and column.sheet_names != job.preview.chosen_sheet_names %}
        <small>{{ _("Only in %(names)s", names=column.sheet_names | join(", ")) }}</small>
      {% endif %}
    </th>
    <td><div class="column-samples">{% for sample in column.samples %}<span>{{ sample }}</span>{% else %}<small>{{ _("Empty") }}</small>{% endfor %}</div></td>
    <td>
      <div class="column-target">
        {{ forms.control(column_form.form.field, aria_label=_("Import %(name)s as", name=label)) }}
        {{ detail_input(column_form.attribute_name, label, "when-attribute") }}
        {{ detail_input(column_form.currency, label, "when-price", list="currencies") }}
        {{ detail_input(column_form.min_qty, label, "when-range-price", inputmode="decimal") }}
      </div>
      {% for field in column_form %}{{ forms.field_message(field) }}{% endfor %}
    </td>
  </tr>
{% endmacro %}

{% block content %}
  {% set row_count = job.preview.row_count %}
  {% call ui.page_header(title) %}
    {{ ui.link_button(_("Back"), url_for(".show_upload")) }}
    <button class="btn btn-primary" form="columns-form">{{ _("Review the import") }}</button>
  {% endcall %}
  {{ imports.steps(1) }}
  <form class="card-stack" id="columns-form" method="post" novalidate>
    {{ forms.csrf_field() }}
    {% if form.is_submitted() %}
      {{ ui.banner(form.mapping_error or _("Nothing was saved. Check the marked fields."), "rose", "exclamation-circle", role="alert") }}
    {% endif %}
    {% call ui.card() %}
      {% if job.preview.sheet_names | length > 1 %}
        <div class="sheet-choices" data-read-option>{{ forms.radio_group(form.sheet_names) }}</div>
      {% endif %}
      <div class="field-row">
        {{ forms.field(form.encoding, data_read_option=true) if job.preview.encoding }}
        {{ forms.field(form.header_row_number, data_read_option=true) }}
        {{ forms.field(form.decimal_separator) }}
      </div>
    {% endcall %}
    <div class="report-heading">
      <h2 class="section-label">{{ _("Columns") }}</h2>
      <small>{{ ngettext("%(count)s row", "%(count)s rows", row_count, count=row_count | number) }} · {{ _("Your choices are remembered for the next file like this one.") }}</small>
    </div>
    <div class="card card-flush column-table">
      {% call lists.table(_("Columns")) %}
        <thead><tr><th>{{ _("Your column") }}</th><th>{{ _("First values") }}</th><th>{{ _("Import as") }}</th></tr></thead>
        <tbody>
          {% for column in job.preview.columns %}{{ column_row(column, form.columns[loop.index0]) }}{% endfor %}
        </tbody>
      {% endcall %}
    </div>
    <div class="save-bar"><button class="btn btn-primary">{{ _("Review the import") }}</button></div>
    <datalist id="currencies">{% for option in currencies %}<option value="{{ option.id }}">{% endfor %}</datalist>
  </form>
{% endblock %}
