{% extends "admin/imports/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/imports/macros.html" as imports %}
{% set title = _("Import %(name)s", name=job.file_name) if job.file_name else _("Import photos") %}

{% block content %}
  {% set is_importing = job.status == "importing" %}
  {{ ui.page_header(title) }}
  {{ imports.steps({"reading": 1, "reviewing": 2, "importing": 3}[job.status]) }}
  <div class="card">
    {% call ui.empty_state("cloud-arrow-up" if is_importing else "search", _("Importing your products") if is_importing else _("Checking your upload"), _("You can close this page. The work continues, and you will find it under Recent imports.")) %}
      <div class="job-progress" role="status" data-progress-url="{{ url_for('.show_progress', job_id=job.id) }}">
        {% include "admin/imports/progress.html" %}
      </div>
    {% endcall %}
  </div>
{% endblock %}
