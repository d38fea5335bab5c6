{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% set title = _("Categories and tags") %}
{% set MAX_INDENT_DEPTH = 8 %}

{% macro product_count_cell(count) %}
  <td class="numeric trailing-cell">
    <a class="count-link" href="{{ url_for('admin.products.list_products', **kwargs) }}">
      {{- ngettext("%(num)d product", "%(num)d products", count) -}}
    </a>
  </td>
{% endmacro %}

{% macro category_row(node) %}
  {% set category = node.category %}
  <tr id="{{ category.id }}">
    <td>
      <div class="tree-node">
        {% for name in node.ancestor_names[-MAX_INDENT_DEPTH:] %}
          <span class="tree-indent"><span class="visually-hidden">{{ name }} /</span></span>
        {% endfor %}
        {% if is_collapsible and node.has_children %}
          {% set is_open = category.id in open_ids %}
          <a class="tree-node row-link" aria-expanded="{{ is_open | lower }}"
             href="{{ url_for('.list_categories', open=category.parent_id if is_open else category.id, _anchor=category.id | string) }}">
            {{ ui.icon("chevron-down" if is_open else "chevron-right") }}{{ category.name }}
          </a>
        {% else %}
          {{ ui.icon("folder2") }}<span class="tree-name {{ 'fw-semibold' if not node.ancestor_names }}">{{ category.name }}</span>
        {% endif %}
      </div>
    </td>
    {{ product_count_cell(category_product_counts[category.id], category=category.id) }}
    <td class="row-actions">
      {{ ui.icon_button("plus-lg", _("Add a category inside %(name)s", name=category.name), data_dialog_url=url_for(".edit_category", parent=category.id)) }}
      {{ lists.order_buttons(".move_category", category.name, node.is_first_child, node.is_last_child, category_id=category.id) }}
      {{ lists.edit_buttons(category.name, url_for(".edit_category", category_id=category.id), url_for(".delete_category", category_id=category.id)) }}
    </td>
  </tr>
{% endmacro %}

{% macro tag_row(tag) %}
  <tr>
    <td><div class="tree-node">{{ ui.color_dot(tag.color) }}<strong class="tree-name">{{ tag.name }}</strong></div></td>
    {{ product_count_cell(tag_product_counts.get(tag.id, 0), tag=tag.id) }}
    <td class="row-actions trailing-cell">
      {{ lists.edit_buttons(tag.name, url_for("admin.tags.edit_tag", tag_id=tag.id), url_for("admin.tags.delete_tag", tag_id=tag.id)) }}
    </td>
  </tr>
{% endmacro %}

{% block head %}{{ ui.stylesheet("categories") }}{% endblock %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.dialog_button(_("New tag"), url_for("admin.tags.edit_tag"), icon_name="plus-lg") }}
    {{ ui.dialog_button(_("New category"), url_for(".edit_category"), "primary", "plus-lg") }}
  {% endcall %}
  <div class="columns category-columns">
    {% call ui.card(_("Categories") if nodes, is_flush=true) %}
      {% if nodes %}
        {% call lists.table(_("Categories"), is_stacked=true) %}<tbody>{% for node in nodes %}{{ category_row(node) }}{% endfor %}</tbody>{% endcall %}
      {% else %}
        {{ ui.empty_state("diagram-3", _("No categories yet"), _("Categories are how salespeople browse the catalog. Nest them as deep as you like.")) }}
      {% endif %}
    {% endcall %}
    {% call ui.card(_("Tags") if tags, is_flush=true) %}
      {% if tags %}
        {% call lists.table(_("Tags"), is_stacked=true) %}<tbody>{% for tag in tags %}{{ tag_row(tag) }}{% endfor %}</tbody>{% endcall %}
      {% else %}
        {{ ui.empty_state("bookmark", _("No tags yet"), _("A tag such as New or Bestseller becomes a one-tap filter in the app.")) }}
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
