{% extends "admin/delete_dialog.html" %}
{% set title = _("Delete %(name)s?", name=category.name) %}

{% block content %}
  {% if product_count or children %}
    <p>{{ _("What it holds moves to %(name)s:", name=parent.name) if parent else _("What it holds moves to the top level:") }}</p>
    <ul>
      {% if product_count %}<li>{{ ngettext("%(num)d product", "%(num)d products", product_count) }}</li>{% endif %}
      {% for child in children %}<li>{{ _("The category %(name)s", name=child.name) }}</li>{% endfor %}
    </ul>
  {% else %}
    <p>{{ _("This category is empty.") }}</p>
  {% endif %}
{% endblock %}
