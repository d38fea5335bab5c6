{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/clients/macros.html" import client_badges %}
{% set title = _("Clients") %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.link_button(_("Client fields"), url_for("admin.client_fields.list_fields")) }}
    {{ ui.link_button(_("Export"), build_list_url(url_for("admin.exports.export_list", list_name="clients"), all=1), icon_name="download") if not page.has_no_records }}
    {{ ui.link_button(_("New client"), url_for(".edit_client"), "primary", "plus-lg") }}
  {% endcall %}
  {% if page.has_no_records %}
    <div class="card">
      {{ ui.empty_state("people", _("No clients yet"), _("Clients that salespeople add in the app appear here. You can also add one and assign it to someone.")) }}
    </div>
  {% else %}
    {% call lists.filter_bar(filters, _("Name, contact person or other details")) %}
      {{ forms.control(filters.owner, aria_label=filters.owner.label.text) }}
      {{ lists.chips({"": _("All"), "important": _("Important"), "inactive": _("Inactive")}, page.subset_counts) }}
    {% endcall %}
    {% call lists.results(page) %}
      {% call lists.bulk_bar(page) %}
        {{ lists.bulk_action(_("Assign"), url_for(".assign_selected_clients")) }}
        {{ lists.bulk_action(_("Export"), url_for("admin.exports.export_list", list_name="clients"), is_download=true) }}
      {% endcall %}
      {% call lists.table(title, is_stacked=true) %}
        <thead>
          <tr>
            {{ lists.select_page_cell() }}
            <th>{{ _("Client") }}</th>
            <th>{{ _("Salesperson") }}</th>
            <th>{{ _("Status") }}</th>
            <th class="numeric">{{ _("Quotations") }}</th>
          </tr>
        </thead>
        <tbody>
          {% for client in page.rows %}
            <tr>
              {{ lists.select_row_cell(client.id, client.name) }}
              <td>{{ lists.row_summary(ui.avatar(client.name), client.name, client.contact, url_for(".show_client", client_id=client.id)) }}</td>
              <td>{{ client.owner.name }}{% if not client.owner.active %}<small>{{ _("Deactivated") }}</small>{% endif %}</td>
              <td>{{ client_badges(client) }}</td>
              <td class="numeric secondary-cell">{{ quotation_counts.get(client.id, 0) | number }}</td>
            </tr>
          {% endfor %}
        </tbody>
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
