{% extends "admin/imports/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/lists.html" as lists %}
{% import "admin/imports/macros.html" as imports %}
{% set title = _("Import products") %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.link_button(_("Download template"), url_for(".download_template"), icon_name="file-earmark-spreadsheet") }}
    {{ ui.link_button(_("Export products"), url_for("admin.exports.export_list", list_name="products", all=1), icon_name="download") }}
  {% endcall %}
  {{ imports.steps(0) }}
  <form method="post" data-import-upload data-empty-message="{{ _('Choose a spreadsheet, photos or both.') }}">
    {{ forms.csrf_field() }}
    {% call ui.card(_("Use the spreadsheet you already have"), _("Your own price list, or an export from Shopify or WooCommerce. You review every change before it is saved.")) %}
      <div class="file-drops">
        {{ imports.file_drop("spreadsheet", "table", _("Spreadsheet"), _("XLSX, XLS, ODS or CSV, up to %(rows)s rows and %(megabytes)d MB. Pictures inside an XLSX file are imported too.", rows=max_row_count | number, megabytes=max_spreadsheet_megabytes), max_spreadsheet_megabytes, accept=".xlsx,.xlsm,.xls,.ods,.csv,.tsv,.txt") }}
        {{ imports.photo_drop(_("Photos (optional)"), max_archive_megabytes) }}
      </div>
      <div class="upload-actions">
        {{ imports.upload_status() }}
        <button class="btn btn-primary">{{ _("Continue") }}</button>
      </div>
    {% endcall %}
  </form>
  {% if jobs %}
    <div class="report-heading"><h2 class="section-label">{{ _("Recent imports") }}</h2></div>
    <div class="card card-flush">
      {% call lists.table(_("Recent imports")) %}
        <thead><tr><th>{{ _("File") }}</th><th>{{ _("Uploaded by") }}</th><th>{{ _("Date") }}</th><th>{{ _("Status") }}</th></tr></thead>
        <tbody>
          {% for job in jobs %}
            <tr>
              <td class="cell-value"><a class="row-link" href="{{ url_for('.show_job', job_id=job.id) }}">{{ imports.job_name(job) }}</a></td>
              <td>{{ job.creator.name }}</td>
              <td class="text-nowrap">{{ job.created_at | timestamp }}</td>
              <td>{{ imports.status_badge(job) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      {% endcall %}
    </div>
  {% endif %}
{% endblock %}
