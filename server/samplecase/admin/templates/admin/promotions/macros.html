{% import "admin/macros/ui.html" as ui %}

{% macro schedule_badge(promotion, now) %}
  {% if now < promotion.start_at %}
    {{ ui.badge(_("Scheduled"), "blue") }}
  {% elif now < promotion.end_at %}
    {{ ui.badge(_("Running"), "green") }}
  {% else %}
    {{ ui.badge(_("Ended")) }}
  {% endif %}
{% endmacro %}
