{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/clients/macros.html" import client_badges %}
{% from "admin/quotations/macros.html" import quotation_table %}
{% set title = client.name %}

{# values is the client, or the losing edit of a conflict copy. #}
{% macro field_details(values) %}
  {{ ui.detail(_("Contact person"), values.contact) }}
  {% for field_def in field_defs %}
    {% set label = _("%(label)s (hidden in the app)", label=field_def.label) if field_def.key in client.hidden_keys else field_def.label %}
    {{ ui.detail(label, values.custom.get(field_def.key, "") | client_value) }}
  {% endfor %}
{% endmacro %}

{% block content %}
  {% call ui.page_header(title, url_for(".list_clients"), status=client_badges(client)) %}
    {{ ui.dialog_button(_("Assign"), url_for(".assign_selected_clients", id=client.id)) }}
    {{ ui.link_button(_("Edit"), url_for(".edit_client", client_id=client.id), "primary", "pencil") }}
  {% endcall %}
  <div class="columns">
    <div class="card-stack">
      {% call ui.card(_("Quotations"), is_flush=true) %}
        {% if page.rows %}
          {{ quotation_table(page.rows, has_client=false) }}
          {{ lists.paging(page) }}
        {% else %}
          <p class="card-placeholder">{{ _("No quotation has been submitted for this client.") }}</p>
        {% endif %}
      {% endcall %}
      {% call ui.card(_("Visit notes")) %}
        {% if client.notes %}
          <ol class="timeline">
            {% for note in client.notes | sort(attribute="created_at", reverse=true) %}
              <li class="tone-{{ 'amber' if note.field_values else 'accent' }}">
                {% if note.field_values %}
                  <details>
                    <summary><strong>{{ _("Conflict copy") }}</strong> · {{ _("an edit that lost to a newer one") }}</summary>
                    <dl class="details my-2">{{ ui.detail(_("Name"), note.field_values.name) }}{{ field_details(note.field_values) }}</dl>
                  </details>
                {% else %}
                  <p class="multiline">{{ note.text }}</p>
                {% endif %}
                <small>{{ note.author_name }} · {{ note.created_at | timestamp }}</small>
              </li>
            {% endfor %}
          </ol>
        {% else %}
          <p class="text-body-secondary">{{ _("Notes that the salesperson writes in the app appear here.") }}</p>
        {% endif %}
      {% endcall %}
    </div>
    {% call ui.card(_("Details")) %}
      <dl class="details">
        {{ field_details(client) }}
        {{ ui.detail(_("Salesperson"), ui.link(client.owner.name, url_for("admin.team.edit_member", user_id=client.owner_id))) }}
        {{ ui.detail(_("Added"), client.created_at | day) }}
      </dl>
    {% endcall %}
  </div>
{% endblock %}
