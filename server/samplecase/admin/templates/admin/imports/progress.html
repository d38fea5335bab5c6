{% set stage_labels = {
  none: _("Waiting for the server…"),
  "reading": _("Reading the files…"),
  "comparing": _("Comparing with your catalog…"),
  "preparing_photos": _("Preparing photos: %(done)s of %(total)s", done=job.completed_step_count | number, total=job.step_count | number),
  "saving": _("Saving the products…"),
} %}
<label class="import-progress">
  <progress {% if job.completed_step_count %}value="{{ job.completed_step_count }}" max="{{ job.step_count }}"{% endif %}></progress>
  {{ stage_labels[job.stage] }}
</label>
