{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = ngettext("Move %(num)d document", "Move %(num)d documents", document_count) %}
{% set submit_label = _("Move") %}

{% block content %}{{ forms.field(form.folder) }}{% endblock %}
