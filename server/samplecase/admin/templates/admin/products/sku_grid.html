{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% set grid = form.grid %}
{% set has_several_skus = grid.skus | length > 1 %}
{% set column_count = grid.currencies | length + 4 %}

{# Translated and rendered once, because the grid can have thousands of rows. #}
{% set name_label, code_label, barcode_label = _("SKU name"), _("SKU code"), _("Barcode") %}
{% set min_qty_label = _("From quantity") %}
{% set price_label = _("Price %(currency)s", currency="%s") %}
{% set range_price_label = _("Quantity price %(currency)s", currency="%s") %}
{% set range_icon = ui.icon("arrow-return-right") %}
{% set add_range_button = ui.icon_button("plus-lg", _("Add a quantity price"), data_add_range=true) %}
{% set remove_range_button = ui.icon_button("x-lg", _("Remove quantity price"), data_remove_item=true) %}
{% set remove_sku_button = ui.icon_button("trash", _("Remove SKU"), data_remove_item=true, data_grid_action="") %}

{% macro cell(name, text, label, error, placeholder="", is_number=false) %}
  <td>
    <input class="form-control" name="{{ name }}" value="{{ text }}" aria-label="{{ label }}" placeholder="{{ placeholder }}" autocomplete="off"
           {%- if is_number %} inputmode="decimal"{% endif %}{% if error %} aria-invalid="true" aria-description="{{ error }}"{% endif %}>
  </td>
{% endmacro %}

{# The cells are too narrow for their messages. #}
{% macro error_row(errors) %}
  {% if errors %}
    <tr><td class="field-error" colspan="{{ column_count }}">{{ errors.values() | unique | join(" ") }}</td></tr>
  {% endif %}
{% endmacro %}

{% macro range_row(sku_id, min_qty="", amounts={}, errors={}) %}
  <tr class="range-row" data-item>
    <td colspan="2">{{ range_icon }} {{ min_qty_label }}</td>
    {{ cell(sku_id ~ "-range-min_qty", min_qty, min_qty_label, errors.min_qty, is_number=true) }}
    {% for currency in grid.currencies %}
      {{ cell(sku_id ~ "-range-" ~ currency, amounts[currency], range_price_label % currency, errors[currency], is_number=true) }}
    {% endfor %}
    <td class="row-actions">{{ remove_range_button }}</td>
  </tr>
{% endmacro %}

{% macro sku_rows(sku) %}
  {% set sku_id = sku.id | string %}
  <tbody data-item data-sku-id="{{ sku_id }}">
    {% if sku.value_keys %}
      <tr><th scope="rowgroup" colspan="{{ column_count }}">{{ grid.get_combo(sku) | map("last") | join(" / ") }}</th></tr>
    {% endif %}
    <tr>
      {{ cell(sku_id ~ "-name", sku.name, name_label, sku.errors.name, grid.generate_name(sku, form.name.data)) }}
      {{ cell(sku_id ~ "-code", sku.code, code_label, sku.errors.code, grid.generate_code(sku, form.code.data)) }}
      {{ cell(sku_id ~ "-barcode", sku.barcode, barcode_label, sku.errors.barcode) }}
      {% for currency in grid.currencies %}
        {{ cell(sku_id ~ "-" ~ currency, sku.amounts[currency], price_label % currency, sku.errors[currency], is_number=true) }}
      {% endfor %}
      <td class="row-actions">
        <input type="hidden" name="sku_id" value="{{ sku_id }}">
        <input type="hidden" name="{{ sku_id }}-value_keys" value="{{ sku.value_keys | urlencode }}">
        {{ add_range_button }}
        {{ remove_sku_button if has_several_skus }}
      </td>
    </tr>
    {{ error_row(sku.errors) }}
    {% for row in sku.ranges %}
      {{ range_row(sku_id, row.min_qty, row.amounts, row.errors) }}
      {{ error_row(row.errors) }}
    {% endfor %}
  </tbody>
{% endmacro %}

<div class="sku-grid" id="sku-grid" data-items>
  {% set count_badge = ui.badge(ngettext("%(num)d SKU", "%(num)d SKUs", grid.skus | length)) if has_several_skus %}
  {% call ui.card(_("Prices and codes"), _("Gray names and codes are filled in for you. Press + on a row to add a lower price for larger quantities."), count_badge, is_flush=true) %}
    <input type="hidden" name="combined_value_keys" value="{{ grid.combined_value_keys | join(' ') }}">
    {{ ui.banner(grid.error, "rose", role="alert") if grid.error }}
    {% call lists.table(_("SKUs")) %}
      <thead>
        <tr>
          <th class="name-column">{{ name_label }}</th>
          <th class="code-column">{{ code_label }}</th>
          <th class="code-column">{{ barcode_label }}</th>
          {% for currency in grid.currencies %}<th class="price-column numeric">{{ currency if grid.currencies | length > 2 else price_label % currency }}</th>{% endfor %}
          <td></td>
        </tr>
      </thead>
      {% for sku in grid.skus %}{{ sku_rows(sku) }}{% endfor %}
    {% endcall %}
    {% set missing_count = 0 if grid.error else count_missing_combinations(grid) %}
    <div class="sku-grid-actions">
      {% if has_several_skus %}
        <button type="button" class="text-button" data-grid-action="copy-prices">{{ ui.icon("copy") }}{{ _("Use the first SKU’s prices for all") }}</button>
      {% endif %}
      {% if missing_count %}
        <button type="button" class="text-button" data-grid-action="restore">
          {{ ui.icon("plus-circle") }}{{ ngettext("Add %(num)d missing combination", "Add %(num)d missing combinations", missing_count) }}
        </button>
      {% endif %}
    </div>
    <template id="range-template">{{ range_row("SKU_ID") }}</template>
  {% endcall %}
</div>
