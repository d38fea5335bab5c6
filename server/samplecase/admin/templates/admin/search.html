{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% import "admin/library/macros.html" as library %}
{% from "admin/quotations/macros.html" import quotation_table %}
{% set title = _("Search") %}
{% set is_narrow = true %}

{% macro match_card(heading, list_endpoint) %}
  {% set content = caller() %}
  {% call ui.card(heading, action=ui.link(_("See all"), url_for(list_endpoint, q=filters.search)), is_flush=true) %}{{ content }}{% endcall %}
{% endmacro %}

{# The body of a call renders one record. #}
{% macro match_list(heading, list_endpoint, records) %}
  {% set render_record = caller %}
  {% if records %}
    {% call match_card(heading, list_endpoint) %}
      <table class="table"><tbody>{% for record in records %}<tr><td>{{ render_record(record) }}</td></tr>{% endfor %}</tbody></table>
    {% endcall %}
  {% endif %}
{% endmacro %}

{% block content %}
  {{ ui.page_header(title) }}
  {{ lists.filter_bar(filters, _("Client, quotation, product or document"), autofocus=true) }}
  <div class="card-stack" id="matches" data-filtered>
    {% call(client) match_list(_("Clients"), "admin.clients.list_clients", matches.clients) %}
      {{ lists.row_summary(ui.avatar(client.name), client.name, client.contact, url_for("admin.clients.show_client", client_id=client.id)) }}
    {% endcall %}
    {% if matches.quotations %}
      {% call match_card(_("Quotations"), "admin.quotations.list_quotations") %}{{ quotation_table(matches.quotations) }}{% endcall %}
    {% endif %}
    {% call(product) match_list(_("Products"), "admin.products.list_products", matches.products) %}
      {{ lists.row_summary(ui.thumbnail(product.image_ids | first), product.name, product.code, url_for("admin.products.edit_product", product_id=product.id)) }}
    {% endcall %}
    {% call(document) match_list(_("Library"), "admin.library.show_folder", matches.documents) %}
      {{ library.document_row_summary(document, has_folder=true) }}
    {% endcall %}
    {% if not matches.values() | select | first %}
      <div class="card">
        {{ ui.empty_state("search", _("Nothing found") if filters.search else _("Search everything"), _("Type a name, its pinyin, a code, a barcode, or a quotation or tracking number.")) }}
      </div>
    {% endif %}
  </div>
{% endblock %}
