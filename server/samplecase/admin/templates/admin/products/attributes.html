{% import "admin/macros/ui.html" as ui %}

{% macro value_input(attribute_key, value_key, text="") %}
  <li class="attribute-value" data-item>
    <input type="hidden" name="{{ attribute_key }}-value_key" value="{{ value_key }}">
    <input class="form-control" name="{{ attribute_key }}-value" value="{{ text }}" aria-label="{{ _('Value') }}"
           placeholder="{{ _('Value') }}" autocomplete="off">
    {{ ui.icon_button("x-lg", _("Remove value"), data_remove_item=true) }}
  </li>
{% endmacro %}

{% macro attribute_inputs(key, name, values, error=none) %}
  <li class="attribute" data-item data-attribute-key="{{ key }}">
    <input type="hidden" name="attribute_key" value="{{ key }}">
    <input class="form-control fw-semibold" name="{{ key }}-name" value="{{ name }}" aria-label="{{ _('Attribute name') }}"
           placeholder="{{ _('Color, size…') }}" autocomplete="off" {% if error %}aria-invalid="true" aria-describedby="{{ key }}-message"{% endif %}>
    <div class="attribute-values">
      <ul data-items>{% for value_key, text in values.items() %}{{ value_input(key, value_key, text) }}{% endfor %}</ul>
      <button type="button" class="text-button" data-add-value>{{ ui.icon("plus") }}{{ _("Add value") }}</button>
    </div>
    {{ ui.icon_button("trash", _("Remove attribute"), data_remove_item=true) }}
    {% if error %}<p class="field-error" id="{{ key }}-message">{{ error }}</p>{% endif %}
  </li>
{% endmacro %}

{% call ui.card(_("Attributes"), _("For a product that comes in several colors or sizes. Each combination becomes a SKU.")) %}
  <ul class="attributes" id="attributes" data-items data-refreshes-skus>
    {% for attribute in form.grid.attributes %}
      {{ attribute_inputs(attribute.key, attribute.name, attribute.values, attribute.error) }}
    {% endfor %}
  </ul>
  <button type="button" class="text-button" data-add-attribute>{{ ui.icon("plus-circle") }}{{ _("Add attribute") }}</button>
  {# product-editor.js replaces the capitalized placeholders with new keys. #}
  <template id="attribute-template">{{ attribute_inputs("ATTRIBUTE_KEY", "", {"VALUE_KEY": ""}) }}</template>
  <template id="value-template">{{ value_input("ATTRIBUTE_KEY", "VALUE_KEY") }}</template>
{% endcall %}
