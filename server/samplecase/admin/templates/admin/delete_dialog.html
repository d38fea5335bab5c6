{# Confirms a deletion. A dialog sets `title`, and its content says what uses the record. #}
{% extends "admin/dialog.html" %}
{% set submit_label = _("Delete") %}
{% set is_destructive = true %}
