{% import "admin/macros/pickers.html" as pickers %}
{% for option in options %}
  <li role="option" aria-selected="false" data-id="{{ option.id }}">
    {{ pickers.option_content(option) }}
    <template>{{ pickers.selected_option("", option) }}</template>
  </li>
{% else %}
  <li role="option" aria-disabled="true">{{ _("Nothing found") }}</li>
{% endfor %}
{% if has_more %}<li role="option" aria-disabled="true">{{ _("Type to find more") }}</li>{% endif %}
