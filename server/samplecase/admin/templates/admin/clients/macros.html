{% import "admin/macros/ui.html" as ui %}

{% macro client_badges(client) %}
  <div class="badges">
    {{ ui.badge(_("Important"), "amber") if client.important }}
    {{ ui.badge(_("Inactive")) if not client.active }}
  </div>
{% endmacro %}
