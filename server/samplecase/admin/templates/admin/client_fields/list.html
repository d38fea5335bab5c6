{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% set title = _("Client fields") %}
{% set is_narrow = true %}

{% block content %}
  {% call ui.page_header(title, url_for("admin.clients.list_clients"), _("What your team records about a client, besides the name and contact person.")) %}
    {{ ui.dialog_button(_("New field"), url_for(".edit_field"), "primary", "plus-lg") }}
  {% endcall %}
  {% call ui.card(is_flush=true) %}
    {% if field_defs %}
      {% call lists.table(title, is_stacked=true) %}
        <thead>
          <tr><th>{{ _("Name") }}</th><th>{{ _("Type") }}</th><th>{{ _("Can be hidden") }}</th><td></td></tr>
        </thead>
        <tbody>
          {% for field_def in field_defs %}
            <tr>
              <td><strong>{{ field_def.label }}</strong><small>{{ field_def.options | join(" · ") | truncate(80) }}</small></td>
              <td>{{ labels.CLIENT_FIELD_TYPES[field_def.type] }}</td>
              <td class="secondary-cell">{{ _("Yes") if field_def.hideable else _("No") }}</td>
              <td class="row-actions trailing-cell">
                {{ lists.order_buttons(".move_field", field_def.label, loop.first, loop.last, key=field_def.key) }}
                {{ lists.edit_buttons(field_def.label, url_for(".edit_field", key=field_def.key), url_for(".delete_field", key=field_def.key)) }}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      {% endcall %}
    {% else %}
      {{ ui.empty_state("input-cursor-text", _("No client fields"), _("Add a field for a phone number, an address or anything else.")) }}
    {% endif %}
  {% endcall %}
{% endblock %}
