{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% set title = _("Welcome to Samplecase") %}
{% set is_narrow = true %}

{% macro step(name, icon_name, heading, advice) %}
  <li>
    {{ ui.icon_box("check-lg", "green") if steps[name] else ui.icon_box(icon_name) }}
    <div><h3>{{ heading }}</h3><small>{{ advice }}</small></div>
    {{ ui.badge(_("Done"), "green") if steps[name] else caller() }}
  </li>
{% endmacro %}

{% block head %}{{ ui.stylesheet("dashboard") }}{% endblock %}

{% block content %}
  {% set done_count = steps.values() | select | list | length %}
  {% set progress %}
    <label class="setup-progress">
      {{ _("%(done)d of %(total)d done", done=done_count, total=steps | length) }}
      <progress value="{{ done_count }}" max="{{ steps | length }}"></progress>
    </label>
  {% endset %}
  {{ ui.page_header(title, subtitle=_("Your sales appear on this page once the first quotation arrives.")) }}
  {% call ui.card(_("Get ready to sell"), action=progress, is_flush=true) %}
    <ol class="setup-steps">
      {% call step("settings", "building", _("Enter your company details"), _("Your address, currencies, time zone and terms.")) %}
        {{ ui.link_button(_("Open settings"), url_for("admin.company.edit_settings")) }}
      {% endcall %}
      {% call step("products", "box-seam", _("Add your products"), _("With photos, prices and the batch that each is sold in.")) %}
        {{ ui.link_button(_("Add products"), url_for("admin.products.list_products")) }}
      {% endcall %}
      {% call step("branding", "palette", _("Make the app yours"), _("Clients see your logo and colors.")) %}
        {{ ui.link_button(_("Add branding"), url_for("admin.company.edit_branding")) }}
      {% endcall %}
      {% call step("team", "person-plus", _("Invite your salespeople"), _("By email, or with a link that you pass on.")) %}
        {{ ui.dialog_button(_("Invite someone"), url_for("admin.team.invite_member")) }}
      {% endcall %}
      {% call step("app", "phone", _("Sign in to the app"), _("After the first sync it works without a network. Your own account works there too.")) %}
      {% endcall %}
    </ol>
  {% endcall %}
{% endblock %}
