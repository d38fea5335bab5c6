{#
  Parts of a list page. A change in the filter bar reloads each element that has an id and the
  data-filtered attribute.
#}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{# filters is a FilterForm. The body of a call holds its other controls. #}
{% macro filter_bar(filters, placeholder, autofocus=false) %}
  <form class="filter-bar" role="search" data-filters>
    <div class="search-field">
      {{ ui.icon("search") }}
      <input class="form-control" type="search" name="q" value="{{ filters.search }}" placeholder="{{ placeholder }}"
             aria-label="{{ _('Search') }}" autocomplete="off" {{ "autofocus" if autofocus }}>
    </div>
    {{ caller() if caller }}
  </form>
{% endmacro %}

{# titles and counts are keyed by the value of the query parameter; "" is the unfiltered list. #}
{% macro chips(titles, counts, parameter="show", default="") %}
  <nav class="chips" id="{{ parameter }}-chips" aria-label="{{ _('Filters') }}" data-filtered>
    {% for value, label in titles.items() %}
      <a class="chip" href="{{ build_list_url(**{parameter: value}) }}"
         {% if request.args.get(parameter, default) == value %}aria-current="true"{% endif %}>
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

{#
  A click on a row follows its <a class="row-link">. On a phone the table scrolls sideways, or with
  is_stacked takes the layout of stacked-table.css.
#}
{% macro table(label, is_stacked=false) %}
  <div class="table-responsive" role="group" aria-label="{{ label }}" tabindex="0">
    <table class="table {{ 'table-stacked' if is_stacked }}">{{ caller() }}</table>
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

{# Buttons that post to endpoint with direction=up or down and the keyword arguments. #}
{% macro order_buttons(endpoint, name, is_first, is_last) %}
  <form class="d-inline" method="post">
    {{ forms.csrf_field() }}
    {{ ui.icon_button("arrow-up", _("Move %(name)s up", name=name), type="submit", formaction=url_for(endpoint, direction="up", **kwargs), disabled=is_first) }}
    {{ ui.icon_button("arrow-down", _("Move %(name)s down", name=name), type="submit", formaction=url_for(endpoint, direction="down", **kwargs), disabled=is_last) }}
  </form>
{% endmacro %}

{% macro edit_buttons(name, edit_url, delete_url) %}
  {{ ui.icon_button("pencil", _("Edit %(name)s", name=name), data_dialog_url=edit_url) }}
  {{ ui.icon_button("trash", _("Delete %(name)s", name=name), data_dialog_url=delete_url) }}
{% endmacro %}

{# A thumbnail, avatar or icon box beside a name and a detail line. #}
{% macro row_summary(picture, name, detail, url=none) %}
  <div class="row-summary">
    {{ picture }}
    <div>
      {% if url %}<a class="row-link" href="{{ url }}">{{ name }}</a>{% else %}<strong>{{ name }}</strong>{% endif %}
      <small>{{ detail }}</small>
    </div>
  </div>
{% endmacro %}
