{% extends "admin/dialog.html" %}
{% import "admin/macros/pickers.html" as pickers %}
{% set title = form.title %}
{% set submit_label = ngettext("Apply to %(num)d product", "Apply to %(num)d products", product_count) %}

{% block content %}
  {% if form.advice %}<p>{{ form.advice }}</p>{% endif %}
  {% for field in form.visible_fields %}{{ pickers.picker(field, _("Search")) }}{% endfor %}
{% endblock %}
