{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/pickers.html" as pickers %}
{% from "admin/promotions/macros.html" import schedule_badge %}
{% set title = promotion.name if promotion else _("New promotion") %}
{% set is_narrow = true %}

{% block head %}{{ ui.script("promotion-editor") }}{% endblock %}

{% block content %}
  {% call ui.page_header(title, url_for(".list_promotions"), status=schedule_badge(promotion, now) if promotion) %}
    {{ ui.dialog_button(_("Delete"), url_for(".delete_promotion", promotion_id=promotion.id), "soft-danger") if promotion }}
  {% endcall %}
  {% call forms.page_form(form) %}
    {% call ui.card(_("Offer"), _("Promotions do not add up: a product gets its lowest price.")) %}
      {{ forms.field(form.name, autofocus=not promotion, autocomplete="off") }}
      {{ forms.radio_group(form.type) }}
      <div class="field-row amount-row">
        {{ forms.field(form.value) }}
        <div><div class="when-fixed-off">{{ forms.field(form.currency) }}</div><p class="percent-sign">%</p></div>
      </div>
    {% endcall %}
    {% call ui.card(_("Dates"), _("Both days count, in the time zone %(name)s.", name=get_admin().company.time_zone)) %}
      <div class="field-row">{{ forms.field(form.first_day) }}{{ forms.field(form.last_day) }}</div>
    {% endcall %}
    {% include "admin/promotions/products.html" %}
  {% endcall %}
{% endblock %}
