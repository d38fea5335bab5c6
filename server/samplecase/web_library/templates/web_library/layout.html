{# The frame of every page for a signed-in user. A page can set `back_url` and `subtitle`. #}
{% extends "web_library/base.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block head %}<link rel="stylesheet" href="{{ url_for('.send_brand_stylesheet') }}">{% endblock %}

{% block body %}
  <header class="library-header">
    <div class="library-title">
      {% if back_url %}
        <a class="header-button" href="{{ back_url }}" aria-label="{{ _('Back') }}">{{ ui.icon("chevron-left") }}</a>
      {% endif %}
      <div>
        <h1>{{ title }}</h1>
        {% if subtitle %}<p>{{ subtitle }}</p>{% endif %}
      </div>
      {% block header_action %}{% endblock %}
    </div>
    {% block search %}
      <form class="library-search" role="search" action="{{ url_for('.search_documents') }}">
        {{ ui.icon("search") }}
        <input type="search" name="q" value="{{ search }}" placeholder="{{ _('Search documents') }}"
               aria-label="{{ _('Search documents') }}" autocomplete="off">
      </form>
    {% endblock %}
  </header>
  <main class="library-content">{% block content %}{% endblock %}</main>
{% endblock %}
