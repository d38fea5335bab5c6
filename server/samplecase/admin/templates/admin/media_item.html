{% import "admin/macros/pickers.html" as pickers %}
{{ pickers.media_item(field_name, media.id, media.kind) }}
