{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/pickers.html" as pickers %}
{% set title = _("Settings") %}
{% set is_narrow = true %}

{% block head %}{{ ui.script("settings") }}{% endblock %}

{% block content %}
  {% call ui.page_header(title) %}
    {{ ui.link_button(_("Client fields"), url_for("admin.client_fields.list_fields")) }}
  {% endcall %}
  {% call forms.page_form(form) %}
    {% call ui.card(_("Company"), _("Printed at the top of every quotation.")) %}
      {{ forms.field(form.name) }}
      <div class="field-row">{{ forms.field(form.address, rows=3) }}{{ forms.field(form.contact, rows=3) }}</div>
    {% endcall %}
    {% call ui.card(_("Currencies and time")) %}
      <div class="field-row">
        <div class="field-stack">
          {{ pickers.picker(form.base_currency, _("Search currencies")) }}
          <div>
            {{ forms.field(form.time_zone) }}
            <button type="button" class="text-button" hidden data-suggested-time-zone>{{ _("Use %(time_zone)s", time_zone="<span></span>" | safe) }}</button>
          </div>
        </div>
        {{ pickers.picker(form.other_currencies, _("Search currencies")) }}
      </div>
    {% endcall %}
    {% call ui.card(_("Quotations")) %}
      {{ forms.field(form.quotation_terms, rows=4) }}
      <div class="short-field">{{ forms.field(form.quotation_valid_days) }}</div>
      {{ forms.switch(form.allow_discount_edit) }}
    {% endcall %}
  {% endcall %}
{% endblock %}
