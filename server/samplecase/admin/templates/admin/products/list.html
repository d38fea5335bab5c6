{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/lists.html" as lists %}
{% import "admin/macros/pickers.html" as pickers %}
{% set title = _("Products") %}

{% macro status_badge(product) %}
  {% set missing_currencies = company.currencies | reject("in", product.priced_currencies) | list %}
  {% if not product.active %}
    {{ ui.badge(_("Inactive")) }}
  {% elif missing_currencies | length == 1 %}
    {{ ui.badge(_("No %(currency)s price", currency=missing_currencies[0]), "amber") }}
  {% elif missing_currencies %}
    {{ ui.badge(_("Prices missing"), "amber") }}
  {% else %}
    {{ ui.badge(_("Active"), "green") }}
  {% endif %}
{% endmacro %}

{% macro product_row(product) %}
  {% set list_price = product.list_prices.get(company.base_currency) %}
  <tr>
    {{ lists.select_row_cell(product.id, product.name) }}
    <td>{{ lists.row_summary(ui.thumbnail(product.image_ids | first), product.name, product.code, url_for(".edit_product", product_id=product.id)) }}</td>
    <td>{{ product.category.name if product.category else "—" }}</td>
    <td class="numeric secondary-cell">{{ sku_counts.get(product.id, 0) | number }}</td>
    <td class="numeric secondary-cell">{{ product.min_batch | number }}</td>
    <td class="numeric trailing-cell">{{ list_price | money(company.base_currency) if list_price else "—" }}</td>
    <td>{{ status_badge(product) }}</td>
  </tr>
{% endmacro %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.link_button(_("Import"), url_for("admin.imports.show_upload"), icon_name="cloud-arrow-up") }}
    {{ ui.link_button(_("Export"), build_list_url(url_for("admin.exports.export_list", list_name="products"), all=1), icon_name="download") if not page.has_no_records }}
    {{ ui.link_button(_("New product"), url_for(".edit_product"), "primary", "plus-lg") }}
  {% endcall %}
  {% if page.has_no_records %}
    <div class="card">
      {% call ui.empty_state("box-seam", _("No products yet"), _("What you add here reaches your salespeople at their next sync, photos included.")) %}
        {{ ui.link_button(_("Import a spreadsheet"), url_for("admin.imports.show_upload"), "primary") }}
        {{ ui.link_button(_("Add your first product"), url_for(".edit_product")) }}
      {% endcall %}
    </div>
  {% else %}
    {% call lists.filter_bar(filters, _("Name, code or barcode")) %}
      {{ pickers.picker(filters.category, filters.category.label.text, is_label_hidden=true) }}
      {{ pickers.picker(filters.tag, filters.tag.label.text, is_label_hidden=true) }}
      {{ forms.control(filters.sort, aria_label=filters.sort.label.text) }}
    {% endcall %}
    {{ lists.chips({"": _("All"), "no-photo": _("No photo"), "no-price": _("Missing a price"), "inactive": _("Inactive")}, page.subset_counts) }}
    {% call lists.results(page) %}
      {% call lists.bulk_bar(page) %}
        {% for action, form_class in bulk_edit_forms.items() %}
          {{ lists.bulk_action(form_class.title, url_for("admin.product_actions.edit_selected_products", action=action)) }}
        {% endfor %}
        {{ lists.bulk_action(_("Export"), url_for("admin.exports.export_list", list_name="products"), is_download=true) }}
        {{ lists.bulk_action(_("Delete"), url_for("admin.product_actions.delete_selected_products")) }}
      {% endcall %}
      {% call lists.table(title, is_stacked=true) %}
        <thead>
          <tr>
            {{ lists.select_page_cell() }}
            <th>{{ _("Product") }}</th>
            <th>{{ _("Category") }}</th>
            <th class="numeric">{{ _("SKUs") }}</th>
            <th class="numeric">{{ _("Batch") }}</th>
            <th class="numeric">{{ _("From") }}</th>
            <th>{{ _("Status") }}</th>
          </tr>
        </thead>
        <tbody>{% for product in page.rows %}{{ product_row(product) }}{% endfor %}</tbody>
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
