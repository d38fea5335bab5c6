{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/pickers.html" as pickers %}
{% set title = _("Branding") %}

{% macro preview_tile(icon_name, tone, label) %}
  <div class="preview-tile">{{ ui.icon_box(icon_name, tone) }}<strong>{{ label }}</strong></div>
{% endmacro %}

{% block head %}{{ ui.stylesheet("branding") }}{{ ui.script("branding") }}{% endblock %}

{% block content %}
  {{ ui.page_header(title, subtitle=_("How the app looks to your salespeople and their clients.")) }}
  {% call forms.page_form(form) %}
    <div class="columns branding-columns">
      <div class="card-stack">
        {% call ui.card(_("Colors"), _("Text adjusts itself to stay readable on any color.")) %}
          <div class="field-row">{{ forms.color(form.primary_color) }}{{ forms.color(form.button_color) }}</div>
        {% endcall %}
        {% call ui.card(_("Pictures")) %}
          {{ pickers.uploader(form.logo_id, _("Upload a logo")) }}
          {{ pickers.uploader(form.bg_image_id, _("Upload a background")) }}
        {% endcall %}
        {% call ui.card(form.music_id.label.text, _("Plays in a loop behind the product slideshow.")) %}
          {{ pickers.uploader(form.music_id, _("Upload music"), is_label_hidden=true) }}
        {% endcall %}
      </div>

      <div class="phone-preview" role="img" aria-label="{{ _('Preview of the app') }}">
        <div class="preview-header">
          <img class="preview-background" alt="" hidden data-preview-of="{{ form.bg_image_id.id }}">
          <div class="preview-company">
            <img alt="" hidden data-preview-of="{{ form.logo_id.id }}">
            <strong class="text-truncate">{{ company.name }}</strong>
          </div>
          <p>{{ _("Hello, %(name)s", name=get_admin().name.split() | first) }}</p>
        </div>
        <div class="preview-content">
          {{ preview_tile("grid", "accent", _("Catalog")) }}
          {{ preview_tile("cart", "amber", _("Quote cart")) }}
          {{ preview_tile("file-text", "blue", _("Quotations")) }}
          {{ preview_tile("people", "violet", _("Clients")) }}
          <span class="btn btn-primary">{{ _("Add to quote") }}</span>
        </div>
      </div>
    </div>
  {% endcall %}
{% endblock %}
