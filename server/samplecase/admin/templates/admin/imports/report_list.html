{% extends "admin/imports/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% import "admin/imports/report_tables.html" as tables %}
{% set title = tables.list_title(list_name) %}

{% block content %}
  {{ ui.page_header(title, back_url=url_for(".show_job", job_id=job.id), subtitle=job.file_name) }}
  {% call lists.results(page) %}{{ tables.list_table(list_name, page.rows, job.status == "done") }}{% endcall %}
{% endblock %}
