{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% from "admin/team/macros.html" import last_sync, member_badge %}
{% set title = user.name %}
{% set is_narrow = true %}

{% block content %}
  {% call ui.page_header(title, url_for(".list_members"), status=member_badge(user)) %}
    {% if user.active %}
      {{ ui.dialog_button(_("Reset password") if user.password_hash else _("Email the invitation"), url_for(".send_password_link", user_id=user.id)) }}
      {{ ui.dialog_button(_("Deactivate"), url_for(".deactivate_member", user_id=user.id), "soft-danger") }}
    {% else %}
      {{ ui.dialog_button(_("Reactivate"), url_for(".reactivate_member", user_id=user.id), "primary") }}
    {% endif %}
  {% endcall %}

  {% if user.active and not user.password_hash %}
    {% call ui.card(_("Invitation link"), _("With this link, %(name)s chooses a password. It works once and for %(days)d days.", name=user.name, days=link_days)) %}
      {{ forms.copyable_link(_("Invitation link"), create_password_link(user)) }}
    {% endcall %}
  {% else %}
    {% call ui.card() %}
      <dl class="details">
        {{ ui.detail(_("Last sync"), last_sync(user)) }}
        {{ ui.detail(_("Clients"), ui.link(_("See their clients"), url_for("admin.clients.list_clients", owner=user.id))) }}
        {{ ui.detail(_("Quotations"), ui.link(_("See their quotations"), url_for("admin.quotations.list_quotations", owner=user.id))) }}
      </dl>
    {% endcall %}
  {% endif %}

  {% call forms.page_form(form) %}
    {% call ui.card(_("Details")) %}
      <div class="field-row">{{ forms.field(form.name) }}{{ forms.field(form.email) }}</div>
      {{ forms.radio_group(form.role) }}
      {{ forms.field(form.owner_code) }}
    {% endcall %}
  {% endcall %}
{% endblock %}
