{% extends "admin/dialog.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/lists.html" as lists %}
{% from "admin/quotations/macros.html" import review_banner %}
{% set count = quotations | length %}
{% set only_quotation = quotations[0] if count == 1 %}
{% set is_destructive = status == "rejected" %}
{% if count == 0 %}
  {% set title = _("Nothing to change") %}
{% elif status == "accepted" %}
  {% set title = _("Accept %(number)s?", number=only_quotation.number) if only_quotation else ngettext("Accept %(num)d quotation?", "Accept %(num)d quotations?", count) %}
  {% set submit_label = _("Accept") %}
{% elif status == "rejected" %}
  {% set title = _("Reject %(number)s?", number=only_quotation.number) if only_quotation else ngettext("Reject %(num)d quotation?", "Reject %(num)d quotations?", count) %}
  {% set submit_label = _("Reject") %}
{% else %}
  {% set title = _("Mark %(number)s as shipped", number=only_quotation.number) if only_quotation else ngettext("Mark %(num)d order as shipped", "Mark %(num)d orders as shipped", count) %}
  {% set submit_label = _("Mark as shipped") %}
{% endif %}

{% block content %}
  {% if only_quotation %}
    {% set client_name = only_quotation.client_snapshot.name %}
    {{ lists.row_summary(ui.avatar(client_name), client_name, only_quotation.total | money(only_quotation.currency) ~ " · " ~ only_quotation.owner.name) }}
  {% endif %}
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
      {% if only_quotation %}
        {{ review_banner(only_quotation) }}
      {% elif flagged_count %}
        {{ ui.banner(ngettext("%(num)d quotation is marked “Check first”", "%(num)d quotations are marked “Check first”", flagged_count)) }}
      {% endif %}
    {% endif %}
    {% for field in form.visible_fields %}
      {{ forms.field(field, rows=3) if field.flags.required else forms.field(field, placeholder=_("Optional")) }}
    {% endfor %}
  {% endif %}
{% endblock %}
