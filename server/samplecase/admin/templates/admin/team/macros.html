{% import "admin/macros/ui.html" as ui %}

{% macro member_badge(user) %}
  {% if not user.active %}
    {{ ui.badge(_("Deactivated")) }}
  {% elif user.password_hash %}
    {{ ui.badge(_("Active"), "green") }}
  {% else %}
    {{ ui.badge(_("Invited"), "amber") }}
  {% endif %}
{% endmacro %}

{% macro last_sync(user) -%}
  {% if user.last_sync_at -%}
    <span title="{{ user.last_sync_at | timestamp }}">{{ user.last_sync_at | relative_time }}</span>
  {%- else -%}
    <span class="text-body-secondary">{{ _("Never") }}</span>
  {%- endif %}
{%- endmacro %}
