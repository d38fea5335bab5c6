{#
  Parts of a list page. A change in the filter bar reloads each element that has an id and the
  data-filtered attribute.
#}
{% import "admin/macros/ui.html" as ui %}

{# filters is a FilterForm. The body of a call holds its other controls. #}
{% macro filter_bar(filters, placeholder) %}
  <form class="filter-bar" role="search" data-filters>
    <div class="search-field">
      {{ ui.icon("search") }}
      <input class="form-control" type="search" name="q" value="{{ filters.search }}" placeholder="{{ placeholder }}"
             aria-label="{{ _('Search') }}" autocomplete="off">
    </div>
    {{ caller() if caller }}
  </form>
{% endmacro %}

{# labels and counts are keyed by the value of the query parameter; "" is the unfiltered list. #}
{% macro chips(parameter, labels, counts) %}
  <nav class="chips" id="{{ parameter }}-chips" aria-label="{{ _('Filters') }}" data-filtered>
    {% for value, label in labels.items() %}
      <a class="chip" href="{{ build_list_url(**{parameter: value}) }}"
         {% if request.args.get(parameter, "") == value %}aria-current="true"{% endif %}>
        {{ label }} <span>{{ counts.get(value, 0) | number }}</span>
      </a>
    {% endfor %}
  </nav>
{% endmacro %}

{# The card around a page of rows. The body of a call holds the bulk bar and the table. #}
{% macro results(page) %}
  <div class="card card-flush" id="results" data-filtered data-selection>
    {% if page.rows %}
      {{ caller() }}
      {{ paging(page) }}
    {% else %}
      {% call ui.empty_state("search", _("Nothing found"), _("Try other words, or clear the filters.")) %}
        {{ ui.link_button(_("Clear filters"), request.path) }}
      {% endcall %}
    {% endif %}
  </div>
{% endmacro %}

{# A table that scrolls sideways. A click on a row follows its <a class="row-link">. #}
{% macro table(label) %}
  <div class="table-responsive" role="group" aria-label="{{ label }}" tabindex="0">
    <table class="table">{{ caller() }}</table>
  </div>
{% endmacro %}

{% macro paging(page) %}
  {% if page.page_count > 1 %}
    <nav class="paging" aria-label="{{ _('Pages') }}">
      <span>
        {{ _("%(first)s–%(last)s of %(total)s", first=(page.offset + 1) | number, last=(page.offset + page.rows | length) | number, total=page.total_row_count | number) }}
      </span>
      {{ ui.link_button(_("Previous"), build_list_url(page=page.number - 1), "light", rel="prev") if page.number > 1 }}
      {{ ui.link_button(_("Next"), build_list_url(page=page.number + 1), "light", rel="next") if page.number < page.page_count }}
    </nav>
  {% endif %}
{% endmacro %}

{# The body of a call holds bulk_actions. Their views call build_selection_condition. #}
{% macro bulk_bar(page) %}
  <div class="bulk-bar" role="group" aria-label="{{ _('Actions for the selected rows') }}" hidden
       data-bulk-bar data-total-count="{{ page.total_row_count | number }}">
    <strong>{{ _("%(count)s selected", count="<span data-selected-count></span>" | safe) }}</strong>
    {% if page.page_count > 1 %}
      <label>
        <input type="checkbox" class="form-check-input" autocomplete="off" data-select-all-pages>
        {{ _("Select all %(count)s", count=page.total_row_count | number) }}
      </label>
    {% endif %}
    <div class="bulk-actions">{{ caller() }}</div>
  </div>
{% endmacro %}

{# Opens url as a dialog, or downloads it, with the selection in its query string. #}
{% macro bulk_action(label, url, is_download=false) %}
  <button type="button" class="btn btn-light" data-bulk-url="{{ url }}" {{ "data-download" if is_download }}>{{ label }}</button>
{% endmacro %}

{% macro select_page_cell() %}
  <th class="select-cell"><label><input type="checkbox" class="form-check-input" aria-label="{{ _('Select this page') }}" autocomplete="off" data-select-page></label></th>
{% endmacro %}

{% macro select_row_cell(id, name) %}
  <td class="select-cell"><label><input type="checkbox" class="form-check-input" value="{{ id }}" aria-label="{{ _('Select %(name)s', name=name) }}" autocomplete="off" data-select-row></label></td>
{% endmacro %}
