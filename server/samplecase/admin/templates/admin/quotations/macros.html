{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}

{% set STATUS_TONES = {"submitted": "blue", "accepted": "green", "shipped": "cyan", "rejected": "rose"} %}

{% macro status_badge(status) -%}
  {{ ui.badge(labels.QUOTATION_STATUSES[status], STATUS_TONES[status]) }}
{%- endmacro %}

{% macro quotation_table(quotations, is_selectable=false, has_client=true) %}
  {% call lists.table(_("Quotations")) %}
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
          <td class="text-nowrap">{{ quotation.submitted_at | dateformat }}</td>
          <td>
            <div class="badges">
              {{ status_badge(quotation.status) }}
              {{ ui.badge(_("Check first"), "amber") if quotation.review_flags and quotation.status == "submitted" }}
            </div>
          </td>
          <td class="numeric fw-semibold">{{ quotation.total | money(quotation.currency) }}</td>
        </tr>
      {% endfor %}
    </tbody>
  {% endcall %}
{% endmacro %}
