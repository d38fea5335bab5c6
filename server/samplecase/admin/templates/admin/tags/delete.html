{% extends "admin/delete_dialog.html" %}
{% set title = _("Delete %(name)s?", name=tag.name) %}

{% block content %}
  <p>{{ ngettext("%(num)d product loses this tag.", "%(num)d products lose this tag.", product_count) if product_count else _("No product has this tag.") }}</p>
{% endblock %}
