<label class="import-progress"><progress></progress>{{ _("Writing the file…") }}</label>
