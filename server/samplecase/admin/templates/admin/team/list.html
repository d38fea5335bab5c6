{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/team/macros.html" import last_sync, member_badge %}
{% set title = _("Team") %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.dialog_button(_("Invite someone"), url_for(".invite_member"), "primary", "plus-lg") }}
  {% endcall %}
  {% call lists.results(page) %}
    {% call lists.table(title, is_stacked=true) %}
      <thead>
        <tr>
          <th>{{ _("Person") }}</th>
          <th>{{ _("Role") }}</th>
          <th>{{ _("Last sync") }}</th>
          <th>{{ _("Status") }}</th>
          <th class="numeric">{{ _("Clients") }}</th>
        </tr>
      </thead>
      <tbody>
        {% for user in page.rows %}
          <tr>
            <td>{{ lists.row_summary(ui.avatar(user.name), user.name, user.email, url_for(".edit_member", user_id=user.id)) }}</td>
            <td>{{ labels.ROLES[user.role] }}<small>{{ user.owner_code }}</small></td>
            <td class="secondary-cell">{{ last_sync(user) }}</td>
            <td class="trailing-cell">{{ member_badge(user) }}</td>
            <td class="numeric secondary-cell">{{ client_counts.get(user.id, 0) | number }}</td>
          </tr>
        {% endfor %}
      </tbody>
    {% endcall %}
  {% endcall %}
{% endblock %}
