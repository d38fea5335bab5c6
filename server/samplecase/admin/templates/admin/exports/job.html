{% extends "admin/imports/layout.html" %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/ui.html" as ui %}
{% set title = _("Export") %}

{% block content %}
  {{ ui.page_header(title, back_url=url_for("admin.{0}.list_{0}".format(job.kind))) }}
  {% if job.is_running %}
    <div class="card">
      {% call ui.empty_state("file-earmark-spreadsheet", _("Preparing your export"), _("A long list can take a minute or two. Keep this page open.")) %}
        <div class="job-progress" role="status" data-progress-url="{{ url_for('.show_progress', job_id=job.id) }}">
          {% include "admin/exports/progress.html" %}
        </div>
      {% endcall %}
    </div>
  {% elif job.status == "done" %}
    <div class="card">
      {% call ui.empty_state("check2-circle", _("Your export is ready"), _("The file is kept for one day.")) %}
        {{ ui.link_button(_("Download"), url_for(".download_workbook", job_id=job.id), "primary", "download") }}
      {% endcall %}
    </div>
  {% else %}
    <div class="card import-failure" role="alert">
      {% call ui.empty_state("exclamation-triangle", _("Something went wrong"), _("The server stopped before it finished. Try again.")) %}
        <form method="post" action="{{ url_for('.retry_job', job_id=job.id) }}">
          {{ forms.csrf_field() }}<button class="btn btn-primary">{{ _("Try again") }}</button>
        </form>
      {% endcall %}
    </div>
  {% endif %}
{% endblock %}
