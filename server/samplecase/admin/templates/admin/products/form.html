{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/pickers.html" as pickers %}
{% set title = product.name if product else _("New product") %}

{% block head %}{{ ui.stylesheet("product-editor") }}{{ ui.script("product-editor") }}{% endblock %}

{% block content %}
  {% call ui.page_header(title, url_for(".list_products"), status=ui.badge(_("Inactive")) if product and not product.active) %}
    {% if product %}
      {{ ui.dialog_button(_("Delete"), url_for("admin.product_actions.delete_selected_products", id=product.id), "soft-danger") }}
      {{ ui.link_button(_("Duplicate"), url_for(".edit_product", copy=product.id), icon_name="copy") }}
      {{ ui.link_button(_("New product"), url_for(".edit_product"), icon_name="plus-lg") }}
    {% endif %}
  {% endcall %}
  {% call forms.page_form(form) %}
    {# Makes a refreshed SKU table keep its errors. #}
    {% if form.is_submitted() %}<input type="hidden" name="was_refused">{% endif %}
    <div class="columns">
      <div class="card-stack">
        {% call ui.card() %}
          {{ forms.field(form.name, autofocus=not product, autocomplete="off", data_refreshes_skus=true) }}
          <div class="field-row">{{ forms.field(form.code, data_refreshes_skus=true) }}{{ forms.field(form.secondary_name) }}</div>
          {{ forms.field(form.description, rows=4) }}
        {% endcall %}
        {% call ui.card(_("Photos"), _("Drag to reorder. The first photo is the cover.")) %}
          {{ pickers.uploader(form.image_ids, _("Add photos"), is_label_hidden=true) }}
        {% endcall %}
      </div>
      <div class="card-stack">
        {% call ui.card() %}{{ forms.switch(form.active) }}{% endcall %}
        {% call ui.card(_("Selling"), _("Clients order in multiples of the batch.")) %}
          <div class="field-row">{{ forms.field(form.min_batch) }}{{ forms.field(form.unit, placeholder=_("pc, box, kg")) }}</div>
        {% endcall %}
        {% call ui.card(_("Organization")) %}
          {{ pickers.picker(form.category_id, _("Search or create"), is_creatable=true) }}
          {{ pickers.picker(form.tag_ids, _("Search or create"), is_creatable=true) }}
        {% endcall %}
      </div>
    </div>
    {% include "admin/products/attributes.html" %}
    {% include "admin/products/sku_grid.html" %}
    <div class="columns columns-equal">
      {% call ui.card(_("Related products")) %}
        {{ pickers.picker(form.related_ids, _("Search products"), is_label_hidden=true) }}
      {% endcall %}
      {% call ui.card(_("Attachments")) %}
        {{ pickers.picker(form.attachment_ids, _("Search the library"), is_label_hidden=true) }}
      {% endcall %}
    </div>
  {% endcall %}
{% endblock %}
