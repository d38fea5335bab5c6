{% extends "admin/delete_dialog.html" %}
{% set title = _("Delete %(name)s?", name=promotion.name) %}

{% block content %}
  <p>
    {{ ngettext("It covers %(num)d product.", "It covers %(num)d products.", promotion.product_ids | length) }}
    {{ _("Signed quotations keep their prices.") }}
  </p>
{% endblock %}
