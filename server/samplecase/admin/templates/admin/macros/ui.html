{# General parts of a page. Extra keyword arguments of a button become its HTML attributes. #}

{% macro stylesheet(name) -%}
  <link rel="stylesheet" href="{{ url_for('admin.static', filename='css/' ~ name ~ '.css') }}">
{%- endmacro %}

{% macro script(name) -%}
  <script type="module" src="{{ url_for('admin.static', filename='js/' ~ name ~ '.js') }}"></script>
{%- endmacro %}

{# Renders data_remove="" as data-remove="", and leaves out a value of false or none. #}
{% macro attributes(values) -%}
  {% for name, value in values.items() if value is not false and value is not none %} {{ name | replace("_", "-") }}="{{ '' if value is true else value }}"{% endfor %}
{%- endmacro %}

{# name is that of a Bootstrap icon. #}
{% macro icon(name) -%}
  <span class="icon" aria-hidden="true">{{ name | icon_svg }}</span>
{%- endmacro %}

{# tone is accent, gray, violet, amber, blue, green, cyan or rose. #}
{% macro icon_box(name, tone="accent") -%}
  <span class="icon-box tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro badge(label, tone="gray") -%}
  <span class="badge tone-{{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro avatar(name) -%}
  <span class="avatar tone-accent" aria-hidden="true">{{ name | initials }}</span>
{%- endmacro %}

{# SVG, because the content security policy forbids a style attribute. #}
{% macro color_dot(color) -%}
  <svg class="color-dot" viewBox="0 0 2 2" aria-hidden="true"><circle cx="1" cy="1" r="1" fill="{{ color }}"/></svg>
{%- endmacro %}

{% macro thumbnail(media_id) -%}
  {% if media_id %}
    <img class="thumbnail" src="{{ media_id | media_url }}" alt="" loading="lazy">
  {% else %}
    <span class="thumbnail">{{ icon("image") }}</span>
  {% endif %}
{%- endmacro %}

{# style is primary, soft, light, danger or soft-danger. #}
{% macro link_button(label, url, style="soft", icon_name=none) -%}
  <a class="btn btn-{{ style }}" href="{{ url }}"{{ attributes(kwargs) }}>{{ icon(icon_name) if icon_name }}{{ label }}</a>
{%- endmacro %}

{# Opens url, whose template extends dialog.html. #}
{% macro dialog_button(label, url, style="soft", icon_name=none) -%}
  <button type="button" class="btn btn-{{ style }}" data-dialog-url="{{ url }}"{{ attributes(kwargs) }}>
    {{- icon(icon_name) if icon_name }}{{ label -}}
  </button>
{%- endmacro %}

{% macro icon_button(icon_name, label, type="button") -%}
  <button type="{{ type }}" class="icon-button" title="{{ label }}" aria-label="{{ label }}"{{ attributes(kwargs) }}>{{ icon(icon_name) }}</button>
{%- endmacro %}

{# The body of a call holds the page's actions. #}
{% macro page_header(title, back_url=none, subtitle=none, status=none) %}
  <div class="page-header">
    {% if back_url %}
      <a class="icon-button d-print-none" href="{{ back_url }}" data-back-link aria-label="{{ _('Back') }}">{{ icon("arrow-left") }}</a>
    {% endif %}
    <div class="page-title">
      <h1>{{ title }}</h1>{{ status or "" }}
      {% if subtitle %}<p>{{ subtitle }}</p>{% endif %}
    </div>
    {% if caller %}<div class="page-actions d-print-none" id="page-actions" data-filtered>{{ caller() }}</div>{% endif %}
  </div>
{% endmacro %}

{# A flush card has no padding, for a table or a list of rows. #}
{% macro card(title=none, description=none, action=none, is_flush=false) %}
  <section class="card {{ 'card-flush' if is_flush }}">
    {% if title %}
      <div class="card-heading">
        <div><h2>{{ title }}</h2>{% if description %}<p>{{ description }}</p>{% endif %}</div>
        {{ action or "" }}
      </div>
    {% endif %}
    {% if is_flush %}{{ caller() }}{% else %}<div class="card-body field-stack">{{ caller() }}</div>{% endif %}
  </section>
{% endmacro %}

{# Goes inside a <dl class="statistics">. #}
{% macro statistic(label, value, url=none) %}
  <div class="card statistic">
    <dt class="section-label">{{ label }}</dt>
    <dd>{% if url %}<a class="stretched-link" href="{{ url }}">{{ value }}</a>{% else %}{{ value }}{% endif %}</dd>
  </div>
{% endmacro %}

{# The body of a call holds the next steps. #}
{% macro empty_state(icon_name, title, advice) %}
  <div class="empty-state">
    {{ icon_box(icon_name) }}
    <h2>{{ title }}</h2>
    <p>{{ advice }}</p>
    {% if caller %}<div class="page-actions">{{ caller() }}</div>{% endif %}
  </div>
{% endmacro %}

{# A page's whole content. The body of a call is its explanation and its link. #}
{% macro page_message(icon_name, title) %}
  <div class="empty-state">{{ icon_box(icon_name) }}<h1>{{ title }}</h1>{{ caller() }}</div>
{% endmacro %}

{% macro banner(title, tone="amber", icon_name="exclamation-triangle") %}
  <div class="banner tone-{{ tone }}"{{ attributes(kwargs) }}>
    {{ icon(icon_name) }}
    <div><strong>{{ title }}</strong>{{ caller() if caller }}</div>
  </div>
{% endmacro %}

{# Goes inside a <dl class="details">. An empty value is left out. #}
{% macro detail(label, value) %}
  {% if value %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endif %}
{% endmacro %}

{% macro link(label, url) -%}
  <a href="{{ url }}">{{ label }}</a>
{%- endmacro %}
