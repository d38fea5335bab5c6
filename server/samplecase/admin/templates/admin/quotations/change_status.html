{% extends "admin/dialog.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% set count = quotations | length %}
{% set is_destructive = status == "rejected" %}
{% if count == 0 %}
  {% set title = _("Nothing to change") %}
{% elif status == "accepted" %}
  {% set title = ngettext("Accept %(num)d quotation?", "Accept %(num)d quotations?", count) %}
  {% set submit_label = _("Accept") %}
{% elif status == "rejected" %}
  {% set title = ngettext("Reject %(num)d quotation?", "Reject %(num)d quotations?", count) %}
  {% set submit_label = _("Reject") %}
{% else %}
  {% set title = ngettext("Mark %(num)d order as shipped", "Mark %(num)d orders as shipped", count) %}
  {% set submit_label = _("Mark as shipped") %}
{% endif %}

{% block content %}
  <input type="hidden" name="confirmed_ids" value="{{ quotations | join(' ', 'id') }}">
  {% if skipped_count or count == 0 %}
    <p>
      {{ _("Only accepted quotations can be shipped.") if status == "shipped" else _("Only submitted quotations can be accepted or rejected.") }}
      {{ ngettext("%(num)d quotation stays as it is.", "%(num)d quotations stay as they are.", skipped_count) if count }}
    </p>
  {% endif %}
  {% if count %}
    {% if status == "accepted" %}
      {% set flagged_count = quotations | selectattr("review_flags") | list | length %}
      <p>{{ _("The signed prices stand, and the salesperson sees the new status after the next sync.") }}</p>
      {{ ui.banner(ngettext("%(num)d quotation is marked “Check first”", "%(num)d quotations are marked “Check first”", flagged_count)) if flagged_count }}
    {% endif %}
    {% for field in form %}
      {{ forms.field(field, rows=3) if field.flags.required else forms.field(field, placeholder=_("Optional")) }}
    {% endfor %}
  {% endif %}
{% endblock %}
