{% extends "admin/imports/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/imports/macros.html" as imports %}
{% set title = _("Import %(name)s", name=job.file_name) if job.file_name else _("Import photos") %}

{% block content %}
  {% set was_interrupted = job.failure.code == "interrupted" %}
  {{ ui.page_header(title, status=imports.status_badge(job)) }}
  <div class="card import-failure" role="alert">
    {% call ui.empty_state("exclamation-triangle", _("Your catalog was not changed"), job.failure | describe_failure) %}
      {{ ui.link_button(_("Match columns"), url_for(".match_columns", job_id=job.id)) if job.preview }}
      {{ ui.link_button(_("Upload another file"), url_for(".show_upload"), "soft" if was_interrupted else "primary") }}
      {% if was_interrupted %}
        <form method="post" action="{{ url_for('.start_check', job_id=job.id) }}">
          {{ forms.csrf_field() }}<button class="btn btn-primary">{{ _("Try again") }}</button>
        </form>
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
