{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}

{% set STATUS_TONES = {"submitted": "blue", "accepted": "green", "shipped": "cyan", "rejected": "rose"} %}

{% macro status_badge(status) -%}
  {{ ui.badge(labels.QUOTATION_STATUSES[status], STATUS_TONES[status]) }}
{%- endmacro %}

{% macro review_flag(flag, line, currency) %}
  {% if flag.type == "ownerChanged" %}
    {{ _("The client had been assigned to another salesperson.") }}
  {% elif flag.type == "skuRemoved" %}
    {{ _("%(name)s is no longer in the catalog.", name=line.name) }}
  {% elif flag.current_unit_price is none %}
    {{ _("%(name)s no longer has a price in %(currency)s.", name=line.name, currency=currency) }}
  {% else %}
    {{ _("%(name)s was quoted at %(signed)s; the catalog says %(current)s.", name=line.name, signed=line.unit_price | money(currency), current=flag.current_unit_price | money(currency)) }}
  {% endif %}
{% endmacro %}

{% macro review_banner(quotation) %}
  {% if quotation.review_flags %}
    {% set lines_by_sku = index_lines_by_sku(quotation) %}
    {% call ui.banner(_("Something had changed by the time this quotation arrived")) %}
      <ul>{% for flag in quotation.review_flags %}<li>{{ review_flag(flag, lines_by_sku[flag.sku_id], quotation.currency) }}</li>{% endfor %}</ul>
    {% endcall %}
  {% endif %}
{% endmacro %}

{% macro quotation_table(quotations, is_selectable=false, has_client=true) %}
  {% call lists.table(_("Quotations"), is_stacked=true) %}
    <thead>
      <tr>
        {{ lists.select_page_cell() if is_selectable }}
        <th>{{ _("Quotation") }}</th>
        {% if has_client %}<th>{{ _("Salesperson") }}</th>{% endif %}
        <th>{{ _("Date") }}</th>
        <th>{{ _("Status") }}</th>
        <th class="numeric">{{ _("Total") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for quotation in quotations %}
        <tr>
          {{ lists.select_row_cell(quotation.id, quotation.number) if is_selectable }}
          <td>
            <a class="row-link" href="{{ url_for('admin.quotations.show_quotation', quotation_id=quotation.id) }}">
              {{- quotation.client_snapshot.name if has_client else quotation.number -}}
            </a>
            <small class="text-nowrap">{{ quotation.number if has_client else quotation.owner.name }}</small>
          </td>
          {% if has_client %}<td>{{ quotation.owner.name }}</td>{% endif %}
          <td class="text-nowrap">{{ quotation.submitted_at | day }}</td>
          <td>
            <div class="badges">
              {{ status_badge(quotation.status) }}
              {{ ui.badge(_("Check first"), "amber") if quotation.review_flags and quotation.status == "submitted" }}
            </div>
          </td>
          <td class="numeric fw-semibold trailing-cell">{{ quotation.total | money(quotation.currency) }}</td>
        </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endmacro %}
