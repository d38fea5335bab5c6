{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/promotions/macros.html" import schedule_badge %}
{% set title = _("Promotions") %}

{% macro promotion_row(promotion) %}
  {% set is_percent = promotion.type == "percent" %}
  {% set amount = promotion.value | number ~ "%" if is_percent else promotion.value | money(promotion.currency) %}
  {% set url = url_for(".edit_promotion", promotion_id=promotion.id) %}
  <tr>
    <td>{{ lists.row_summary(ui.icon_box("percent" if is_percent else "cash"), promotion.name, _("%(amount)s off", amount=amount), url) }}</td>
    <td>{{ get_promotion_days(promotion) | map("day") | join(" – ") }}</td>
    <td class="trailing-cell">{{ schedule_badge(promotion, now) }}</td>
    <td class="numeric secondary-cell">{{ product_counts.get(promotion.id, 0) | number }}</td>
  </tr>
{% endmacro %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.link_button(_("New promotion"), url_for(".edit_promotion"), "primary", "plus-lg") }}
  {% endcall %}
  {% if page.has_no_records %}
    <div class="card">
      {{ ui.empty_state("tags", _("No promotions yet"), _("Take a percentage or an amount off some products for a fair or a season. The app applies it on the right days, even offline.")) }}
    </div>
  {% else %}
    {% call lists.filter_bar(filters, _("Search promotions")) %}
      {{ lists.chips({"": _("All"), "running": _("Running"), "scheduled": _("Scheduled"), "ended": _("Ended")}, page.subset_counts) }}
    {% endcall %}
    {% call lists.results(page) %}
      {% call lists.table(title, is_stacked=true) %}
        <thead>
          <tr><th>{{ _("Promotion") }}</th><th>{{ _("Dates") }}</th><th>{{ _("Status") }}</th><th class="numeric">{{ _("Products") }}</th></tr>
        </thead>
        <tbody>{% for promotion in page.rows %}{{ promotion_row(promotion) }}{% endfor %}</tbody>
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
