{% extends "web_library/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/library/macros.html" as library %}
{% set title = document.title %}
{% set subtitle = library.document_summary(document) %}
{% set file_url = url_for(".download_document", document_id=document.id) %}
{% set open_url = url_for(".redirect_to_signed_link", document_id=document.id) %}
{% set has_viewer = page_sizes or document.kind in ("image", "video") %}

{% block header_action %}
  {% if has_viewer %}
    <a class="header-button" href="{{ open_url }}" aria-label="{{ _('Open file') }}">{{ ui.icon("box-arrow-up-right") }}</a>
  {% endif %}
{% endblock %}

{% block search %}{% endblock %}

{% block content %}
  {% if page_sizes %}
    {% for size in page_sizes %}
      <figure class="pdf-page">
        <img src="{{ url_for('.download_page_image', document_id=document.id, page_number=loop.index) }}" loading="lazy"
             width="{{ size.width }}" height="{{ size.height }}" alt="{{ _('Page %(number)d', number=loop.index) }}">
        <figcaption>{{ loop.index }} / {{ loop.length }}</figcaption>
      </figure>
    {% endfor %}
  {% elif document.kind == "image" %}
    <img class="media-viewer" src="{{ file_url }}" alt="{{ title }}">
  {% elif document.kind == "video" %}
    <video class="media-viewer" src="{{ file_url }}" controls playsinline preload="metadata"></video>
  {% else %}
    <div class="card empty-state">
      {{ library.document_icon(document) }}
      <h2>{{ document.file_name }}</h2>
      {% if document.kind == "pdf" %}
        <p>{{ _("The pages cannot be shown. The file may be damaged or need a password.") }}</p>
      {% elif is_wechat_browser %}
        <p>{{ _("If WeChat cannot show this file, it offers to open it in your browser.") }}</p>
      {% else %}
        <p>{{ _("This file opens in another app on your device.") }}</p>
      {% endif %}
      {{ ui.link_button(_("Open file"), open_url, "primary", "box-arrow-up-right") }}
    </div>
  {% endif %}
{% endblock %}
