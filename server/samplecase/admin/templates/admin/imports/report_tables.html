{# The table of each list in a Report. list_name is the name of the attribute that holds it. #}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}

{% macro list_title(list_name) -%}
  {{ {
    "problems": _("Problems"),
    "changes": _("Changes"),
    "new_products": _("New products"),
    "unused_photos": _("Photos not used"),
    "products_without_photo": _("Products without a photo"),
  }[list_name] }}
{%- endmacro %}

{% macro header_row() %}
  <thead><tr>{% for label in varargs %}<th>{{ label }}</th>{% endfor %}</tr></thead>
{% endmacro %}

{% macro problem_rows(problems) %}
  {{ header_row(_("Row"), _("Column"), _("Your value"), _("What to do"), _("Result")) }}
  <tbody>
    {% for problem in problems %}
      <tr>
        <td class="text-nowrap">{{ problem.row_number }}{% if problem.sheet_name %} <small>{{ problem.sheet_name }}</small>{% endif %}</td>
        <td>{{ problem.column_label | translate_column_label }}</td>
        <td class="cell-value">{{ problem.value or "—" }}</td>
        <td class="cell-advice">{{ problem | describe_problem }}</td>
        <td>{{ ui.badge(_("Warning"), "amber") if problem.is_warning else ui.badge(_("Skipped"), "rose") }}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endmacro %}

{% macro changed_value(change, value) -%}
  {{ ngettext("%(num)d photo", "%(num)d photos", value | int) if change.header == "Images" else value or "—" }}
{%- endmacro %}

{% macro change_rows(changes, is_done) %}
  {{ header_row(_("Code"), _("Product"), _("Field"), _("Before") if is_done else _("Now"), _("After import")) }}
  <tbody>
    {% for change in changes %}
      <tr>
        <td class="cell-value">{{ change.code }}</td>
        <td class="cell-value">{{ change.product_name }}</td>
        <td>{{ change.header | translate_header if change.header else _("New SKU") }}</td>
        <td class="cell-value">{{ changed_value(change, change.before) }}</td>
        <td class="cell-value new-value">{{ changed_value(change, change.after) }}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endmacro %}

{% macro product_rows(products, is_done) %}
  {{ header_row(_("Code"), _("Product"), _("Category"), _("SKUs"), _("From")) }}
  <tbody>
    {% for product in products %}
      <tr>
        <td class="cell-value">{{ product.code }}</td>
        <td class="cell-value">
          {% if is_done %}<a class="row-link" href="{{ url_for('admin.products.edit_product', product_id=product.id) }}">{{ product.name }}</a>{% else %}{{ product.name }}{% endif %}
        </td>
        <td class="cell-value">{{ product.category or "—" }}</td>
        <td>{{ product.sku_count | number }}</td>
        <td>{% for currency, amount in product.list_prices | dictsort(reverse=true) %}{{ amount | money(currency) }}{{ " · " if not loop.last }}{% else %}—{% endfor %}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endmacro %}

{% macro photo_rows(photos) %}
  {{ header_row(_("File"), _("What to do")) }}
  <tbody>
    {% for photo in photos %}<tr><td class="cell-value cell-file-name">{{ photo.name }}</td><td class="cell-advice">{{ photo | describe_unused_photo }}</td></tr>{% endfor %}
  </tbody>
{% endmacro %}

{% macro list_table(list_name, items, is_done) %}
  {% call lists.table(list_title(list_name)) %}
    {% if list_name == "problems" %}
      {{ problem_rows(items) }}
    {% elif list_name == "changes" %}
      {{ change_rows(items, is_done) }}
    {% elif list_name == "unused_photos" %}
      {{ photo_rows(items) }}
    {% else %}
      {{ product_rows(items, is_done) }}
    {% endif %}
  {% endcall %}
{% endmacro %}
