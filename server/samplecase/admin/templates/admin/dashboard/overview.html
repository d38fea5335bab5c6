{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/quotations/macros.html" import quotation_table %}
{% set title = _("Dashboard") %}
{% set period = _("Last %(count)d weeks", count=weeks | length) %}
{% set period_in_currency = period ~ " · " ~ currency %}

{% macro week_bar(week, max_value) %}
  {# The top 12% of the plot is for the tallest bar's label. #}
  {% set height = [week.value / max_value * 88, 1] | max | round(1) %}
  <li title="{{ week.value | money(currency) }}">
    <svg class="{{ 'is-empty' if not week.value }}" role="img" aria-label="{{ week.value | money(currency) }}">
      {% if week.value %}<text x="50%" y="{{ 100 - height }}%" dy="-7">{{ week.value | compact_number }}</text>{% endif %}
      <rect x="16%" y="{{ 100 - height }}%" width="68%" height="{{ height }}%" rx="{{ 6 if height > 5 else 1 }}"/>
    </svg>
    <time datetime="{{ week.monday }}">{{ week.monday | month_and_day }}</time>
  </li>
{% endmacro %}

{% macro ranking(heading, rows) %}
  {% set render_row = caller %}
  {% call ui.card(heading, period_in_currency, is_flush=true) %}
    {% if rows %}
      <table class="table"><tbody>{% for row in rows %}{{ render_row(*row) }}{% endfor %}</tbody></table>
    {% else %}
      <p class="card-placeholder">{{ _("No sales in this period.") }}</p>
    {% endif %}
  {% endcall %}
{% endmacro %}

{% macro ranking_row(picture, name, detail, url, value) %}
  <tr>
    <td>{{ lists.row_summary(picture, name, detail, url) }}</td>
    <td class="numeric fw-semibold">{{ value | money(currency) }}</td>
  </tr>
{% endmacro %}

{% block head %}{{ ui.stylesheet("dashboard") }}{% endblock %}

{% block content %}
  {% set waiting_url = url_for("admin.quotations.list_quotations", show="submitted") %}
  {% call ui.page_header(title) %}
    {{ lists.chips(currency_titles, currency_counts, "currency", default=currency) if currency_counts | length > 1 }}
  {% endcall %}

  <dl class="statistics">
    {{ ui.statistic(_("To review"), status_counts.get("submitted", 0) | number, url=waiting_url) }}
    {{ ui.statistic(_("To ship"), status_counts.get("accepted", 0) | number, url=url_for("admin.quotations.list_quotations", show="accepted")) }}
    {{ ui.statistic(_("This week"), weeks[-1].value | money(currency)) }}
    {{ ui.statistic(period, weeks | sum("value") | money(currency)) }}
  </dl>

  {% call ui.card(_("Waiting for you"), action=ui.link(_("See all"), waiting_url) if waiting_quotations, is_flush=true) %}
    {% if waiting_quotations %}
      {{ quotation_table(waiting_quotations) }}
    {% else %}
      <p class="card-placeholder">{{ _("You have reviewed every quotation.") }}</p>
    {% endif %}
  {% endcall %}

  {% call ui.card(_("Value by week"), _("Quotations in %(currency)s, without rejected ones.", currency=currency)) %}
    {% set max_value = weeks | map(attribute="value") | max or 1 %}
    <ol class="bar-chart">{% for week in weeks %}{{ week_bar(week, max_value) }}{% endfor %}</ol>
  {% endcall %}

  <div class="columns columns-equal">
    {% call(product, value) ranking(_("Top products"), top_products) %}
      {% set url = none if product.deleted_at else url_for("admin.products.edit_product", product_id=product.id) %}
      {{ ranking_row(ui.thumbnail(product.image_ids | first), product.name, product.code, url, value) }}
    {% endcall %}
    {% call(user, value, count) ranking(_("Top salespeople"), top_salespeople) %}
      {% set url = url_for("admin.quotations.list_quotations", owner=user.id) %}
      {{ ranking_row(ui.avatar(user.name), user.name, ngettext("%(num)d quotation", "%(num)d quotations", count), url, value) }}
    {% endcall %}
  </div>
{% endblock %}
