{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/pickers.html" as pickers %}
{% set product_count = form.product_ids.data | length %}

<div id="promotion-products" data-url="{{ url_for('.preview_products') }}">
  {% call ui.card(
    _("Products"),
    _("Only the products listed here get the offer. One that joins a category or tag later is not added."),
    ui.badge(ngettext("%(num)d product", "%(num)d products", product_count)) if product_count
  ) %}
    <div class="field-row">
      {{ pickers.picker(form.category_ids, _("Search categories")) }}
      {{ pickers.picker(form.tag_ids, _("Search tags")) }}
      {{ pickers.picker(form.excluded_ids, _("Search products")) if product_count > pickers.MAX_LISTED_OPTIONS }}
    </div>
    {{ pickers.picker(form.product_ids, _("Search products")) }}
  {% endcall %}
</div>
