{% extends "admin/delete_dialog.html" %}
{% set is_single_document = not folder and documents | length == 1 %}
{% if folder or is_single_document %}
  {% set title = _("Delete %(name)s?", name=folder.name if folder else documents[0].title) %}
{% else %}
  {% set title = _("Delete the selected documents?") %}
{% endif %}

{% block content %}
  {% if is_single_document %}
    <p>{{ _("It leaves every phone at the next sync. This cannot be undone.") }}</p>
  {% elif documents %}
    <p>
      {{ ngettext(
        "%(num)d document leaves every phone at the next sync. This cannot be undone.",
        "%(num)d documents leave every phone at the next sync. This cannot be undone.",
        documents | length
      ) }}
    </p>
  {% else %}
    <p>{{ _("No document is affected.") }}</p>
  {% endif %}
  {% if product_count %}
    <p>{{ ngettext("%(num)d product loses an attachment.", "%(num)d products lose an attachment.", product_count) }}</p>
  {% endif %}
{% endblock %}
