{# The frame of every page for a signed-in administrator. #}
{% extends "admin/base.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% block brand_stylesheet %}
  {% set company = get_admin().company %}
  <link rel="stylesheet" id="brand-stylesheet"
        href="{{ url_for('admin.media.send_brand_stylesheet', primary_color=company.primary_color, button_color=company.button_color) }}">
{% endblock %}

{% block body %}
  {% set admin = get_admin() %}
  <a class="skip-link visually-hidden-focusable" href="#content">{{ _("Skip to content") }}</a>
  <header class="top-bar d-lg-none d-print-none">
    <button type="button" class="icon-button" aria-label="{{ _('Menu') }}" aria-controls="sidebar"
            data-bs-toggle="offcanvas" data-bs-target="#sidebar">{{ ui.icon("list") }}</button>
    <strong class="text-truncate">{{ admin.company.name }}</strong>
  </header>
  <div class="sidebar offcanvas-lg offcanvas-start d-print-none" id="sidebar" tabindex="-1">
    <nav aria-label="{{ _('Menu') }}">
      <a class="sidebar-brand" href="{{ url_for('admin.dashboard.show_dashboard') }}">
        <img alt="" src="{{ admin.company.logo_id | media_url if admin.company.logo_id else url_for('admin.static', filename='logo.svg') }}">
        <span><strong>{{ admin.company.name }}</strong><small>Samplecase</small></span>
      </a>
      {% for item in build_menu() %}
        <a class="sidebar-link" href="{{ url_for(item.endpoint) }}" {% if item.is_current %}aria-current="page"{% endif %}>
          {{ ui.icon(item.icon) }}{{ item.label }}
          {% if item.badge_count %}{{ ui.badge(item.badge_count | number, "amber") }}{% endif %}
        </a>
      {% endfor %}
      <div class="sidebar-footer">
        {{ forms.language_switch() }}
        <form class="sidebar-account" method="post" action="{{ url_for('admin.sign_in.sign_out') }}">
          {{ forms.csrf_field() }}
          {{ ui.avatar(admin.name) }}
          <a class="text-truncate" href="{{ url_for('admin.team.edit_member', user_id=admin.id) }}">{{ admin.name }}</a>
          {{ ui.icon_button("box-arrow-right", _("Sign out"), type="submit") }}
        </form>
      </div>
    </nav>
  </div>
  <main class="page" id="content">
    <div class="page-content {{ 'page-narrow' if is_narrow }}">{% block content %}{% endblock %}</div>
  </main>
  <dialog class="dialog" id="dialog" aria-labelledby="dialog-title" data-unsaved-message="{{ _('To discard what you typed, press Cancel.') }}"></dialog>
{% endblock %}
