{% extends "admin/dialog.html" %}
{% import "admin/macros/forms.html" as forms %}
{% set title = _("Move %(name)s", name=documents[0].title) if documents | length == 1 else ngettext("Move %(num)d document", "Move %(num)d documents", documents | length) %}
{% set submit_label = _("Move") %}

{% block content %}{{ forms.field(form.folder) }}{% endblock %}
