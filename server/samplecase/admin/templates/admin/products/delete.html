{% extends "admin/delete_dialog.html" %}
{% import "admin/macros/ui.html" as ui %}
{% set title = _("Delete %(name)s?", name=only_product.name) if only_product else ngettext("Delete %(num)d product?", "Delete %(num)d products?", product_count) %}

{% block content %}
  <p>{{ _("This cannot be undone. To take a product out of the app for a while, deactivate it instead.") }}</p>
  {% if usage.quotation_count or usage.promotion_names or usage.referring_product_count %}
    {% call ui.banner(_("In use by")) %}
      <ul>
        {% if usage.quotation_count %}
          <li>{{ ngettext("%(num)d quotation, which stays as signed", "%(num)d quotations, which stay as signed", usage.quotation_count) }}</li>
        {% endif %}
        {% for name in usage.promotion_names %}<li>{{ _("The promotion %(name)s", name=name) }}</li>{% endfor %}
        {% if usage.referring_product_count %}
          <li>{{ ngettext("%(num)d product, as a related product", "%(num)d products, as a related product", usage.referring_product_count) }}</li>
        {% endif %}
      </ul>
    {% endcall %}
  {% endif %}
{% endblock %}
