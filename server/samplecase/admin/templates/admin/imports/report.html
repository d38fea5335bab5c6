{# The review, and with the same counts and lists, the result. #}
{% extends "admin/imports/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/imports/macros.html" as imports %}
{% import "admin/imports/report_tables.html" as tables %}
{% set is_done = job.status == "done" %}
{% set review_title = _("Review %(name)s", name=job.file_name) if job.file_name else _("Review photos") %}
{% set title = _("Import finished") if is_done else review_title %}
{% set saved_count = report.products.new + report.products.changed %}
{% set shown_item_count = 8 %}

{% macro count_card(label, count, detail, is_alarming=false) %}
  <div class="card statistic">
    <dt class="section-label">{{ label }}</dt>
    <dd class="{{ 'is-alarming' if is_alarming }}">{{ count | number }} <small>{{ detail }}</small></dd>
  </div>
{% endmacro %}

{% macro product_count_card(label, count, sku_count=0) %}
  {% set sku_text = ngettext("%(count)s SKU", "%(count)s SKUs", sku_count, count=sku_count | number) %}
  {{ count_card(label, count, ngettext("product", "products", count) ~ (" · " ~ sku_text if sku_count else "")) }}
{% endmacro %}

{% macro list_section(list_name, total_count, action=none) %}
  {% if total_count %}
    <section class="card-stack" id="{{ list_name }}">
      <div class="report-heading"><h2 class="section-label">{{ tables.list_title(list_name) }}</h2>{{ action or "" }}</div>
      <div class="card card-flush">
        {{ tables.list_table(list_name, report[list_name][:shown_item_count], is_done) }}
        {% if total_count > shown_item_count %}
          <div class="paging">
            <span>{{ _("%(first)s–%(last)s of %(total)s", first=1, last=shown_item_count, total=total_count | number) }}</span>
            {% set listed_count = report[list_name] | length %}
            {{ ui.link(_("Show all") if listed_count == total_count else _("Show the first %(count)s", count=listed_count | number), url_for(".show_report_list", job_id=job.id, list_name=list_name)) }}
          </div>
        {% endif %}
      </div>
    </section>
  {% endif %}
{% endmacro %}

{% macro additions() %}
  {% set items = [
    ngettext("%(num)d new category", "%(num)d new categories", report.new_category_count) if report.new_category_count,
    ngettext("%(num)d new tag", "%(num)d new tags", report.new_tag_count) if report.new_tag_count,
    ngettext("%(num)d photo matched", "%(num)d photos matched", report.matched_photo_count) if report.matched_photo_count,
    _("New currency: %(codes)s", codes=report.new_currencies | join(", ")) if report.new_currencies,
  ] | select | list %}
  {% if items %}<p class="chips">{% for item in items %}{{ ui.badge(item, "accent") }}{% endfor %}</p>{% endif %}
{% endmacro %}

{% macro outcome_banner() %}
  {% if is_done %}
    {% call ui.banner(ngettext("%(count)s product was saved", "%(count)s products were saved", saved_count, count=saved_count | number), "green", "check-circle") %}
      <p>{{ _("Your salespeople get the changes at their next sync.") }}</p>
    {% endcall %}
  {% elif not saved_count %}
    {% call ui.banner(_("There is nothing to import"), "blue" if report.products.unchanged else "amber", "info-circle") %}
      <p>{{ _("Your catalog already has these values.") if report.products.unchanged else _("See below what to correct, then upload again.") }}</p>
    {% endcall %}
  {% endif %}
{% endmacro %}

{% block content %}
  {% call ui.page_header(title, subtitle=job.file_name if is_done) %}
    {% if is_done %}
      {{ ui.link_button(_("Upload another file"), url_for(".show_upload")) }}
      {{ ui.link_button(_("View products"), url_for("admin.products.list_products"), "primary") }}
    {% else %}
      {{ ui.link_button(_("Back"), url_for(".match_columns", job_id=job.id) if job.file_name else url_for(".show_upload")) }}
      {% if saved_count %}
        <form method="post" action="{{ url_for('.confirm_import', job_id=job.id) }}">
          {{ forms.csrf_field() }}
          <button class="btn btn-primary">{{ ngettext("Import %(count)s product", "Import %(count)s products", saved_count, count=saved_count | number) }}</button>
        </form>
      {% else %}
        {{ ui.link_button(_("Upload another file"), url_for(".show_upload"), "primary") }}
      {% endif %}
    {% endif %}
  {% endcall %}
  {{ imports.steps(4 if is_done else 2) }}
  {{ outcome_banner() }}
  <dl class="statistics import-counts">
    {{ product_count_card(_("New"), report.products.new, report.skus.new) }}
    {{ product_count_card(_("Changed"), report.products.changed) }}
    {{ product_count_card(_("Unchanged"), report.products.unchanged) }}
    {{ count_card(_("Skipped"), report.skipped_row_count, ngettext("row", "rows", report.skipped_row_count), is_alarming=report.skipped_row_count > 0) }}
  </dl>
  {{ additions() }}
  {{ list_section("problems", report.problem_count, ui.link(_("Download these rows"), url_for(".download_problem_rows", job_id=job.id))) }}
  {{ list_section("changes", report.change_count) }}
  {{ list_section("new_products", report.products.new) }}
  {{ list_section("unused_photos", report.unused_photos | length) }}
  {% if report.has_photos %}{{ list_section("products_without_photo", report.product_without_photo_count) }}{% endif %}
  {% if not is_done and (report.product_without_photo_count or report.unused_photos) %}
    <form class="card-stack" method="post" data-import-upload data-job-url="{{ url_for('.show_job', job_id=job.id) }}">
      {{ forms.csrf_field() }}
      {{ imports.photo_drop(_("Add photos"), max_archive_megabytes) }}
      <div class="upload-actions">{{ imports.upload_status() }}</div>
    </form>
  {% endif %}
{% endblock %}
