{#
  The content of the page's <dialog>, which a ui.dialog_button loads. A dialog sets `title`,
  `submit_label` (without one it only informs) and optionally `is_destructive`. It posts to its own
  URL, whose view answers with finish_form or, to refuse, render_form.
#}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
<form id="dialog-form" method="post" action="{{ request.full_path }}" novalidate>
  {{ forms.csrf_field() }}
  <h2 id="dialog-title">{{ title }}</h2>
  <div class="field-stack">
    {% if "selection_version" in form %}
      {{ form.selection_version() }}
      {% for message in form.selection_version.errors %}{{ ui.banner(message, role="alert") }}{% endfor %}
    {% endif %}
    {% block content %}{% endblock %}
  </div>
  <div class="notices" role="status"></div>
  <div class="dialog-actions">
    <button type="button" class="btn btn-light" data-close-dialog>{{ _("Cancel") if submit_label else _("Close") }}</button>
    {% if submit_label %}
      <button class="btn {{ 'btn-danger' if is_destructive else 'btn-primary' }}">{{ submit_label }}</button>
    {% endif %}
  </div>
</form>
