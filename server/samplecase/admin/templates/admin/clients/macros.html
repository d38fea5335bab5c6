{% import "admin/macros/ui.html" as ui %}

{% macro client_badges(client) %}
  <div class="badges">
    {{ ui.badge(_("Active"), "green") if client.active else ui.badge(_("Inactive")) }}
    {{ ui.badge(_("Important"), "amber") if client.important }}
  </div>
{% endmacro %}
