{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/pickers.html" as pickers %}
{% for option in options %}
  <li role="option" aria-selected="false" data-id="{{ option.id }}">
    {{ pickers.option_content(option) }}
    <template>{{ pickers.selected_option("", option) }}</template>
  </li>
{% endfor %}
{% if new_name %}
  <li role="option" aria-selected="false" data-id="new" data-create-url="{{ request.full_path }}">
    {{ ui.icon("plus-circle") }}<span class="option-label">{{ _("Create “%(name)s”", name=new_name) }}</span>
  </li>
{% elif not options %}
  <li role="option" aria-disabled="true">{{ _("Type a name to create one") if new_name is string else _("Nothing found") }}</li>
{% endif %}
{% if has_more %}<li role="option" aria-disabled="true">{{ _("Type to find more") }}</li>{% endif %}
