/* A form is inert while it is being submitted. */
:is(.page, .dialog):has(form[inert]) {
  cursor: progress;
}

form[inert] {
  opacity: 0.55;
  transition: opacity 0.2s 0.2s;
}

.field-stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
  gap: 16px;
}

.form-label {
  float: none;
  margin-bottom: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.form-control,
.form-select {
  min-height: 40px;
  border-color: var(--border-strong);
  font-size: inherit;
}

.form-control::placeholder {
  color: #6b7a90;
}

:is(.form-control, .form-select, .form-check-input):focus {
  border-color: var(--accent);
  outline: 0;
  box-shadow: 0 0 0 1px var(--accent);
}

:is(.form-control, .form-select)[aria-invalid] {
  --accent: var(--danger);
  border-color: var(--danger);
}

.form-check {
  margin: 0;
}

.form-check-input {
  border-color: var(--border-control);
  cursor: pointer;
}

.form-check-input:focus-visible {
  outline: 2px solid var(--accent);
}

.form-check-input:checked,
.form-check-input[type='checkbox']:indeterminate {
  border-color: var(--accent);
  background-color: var(--accent);
}

.form-switch {
  padding-left: 46px;
}

.form-switch .form-check-input {
  width: 36px;
  height: 20px;
  margin: 0 0 0 -46px;
}

.form-check-label {
  font-weight: 500;
}

.field-hint,
.field-error {
  margin-top: 5px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--danger);
  font-weight: 500;
  white-space: pre-line;
}

.field-error:empty {
  margin: 0;
}

.search-field {
  position: relative;
}

.search-field > .icon {
  position: absolute;
  top: 13px;
  left: 13px;
  color: var(--text-muted);
  font-size: 0.875rem;
  pointer-events: none;
}

.search-field .form-control {
  padding-left: 36px;
}

.radio-group,
.color-field,
.copyable-link {
  display: flex;
  gap: 8px;
}

.radio-group label {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  padding: 6px 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.radio-group label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-soft);
}

.radio-group input {
  margin: 0;
}

.form-control-color {
  flex: none;
  padding: 4px;
}

.save-bar {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  padding: 8px 0;
}

.save-bar span {
  margin-right: auto;
  font-weight: 600;
}

.save-bar .btn-primary {
  min-width: 96px;
}

[data-changed] .save-bar {
  position: sticky;
  bottom: 16px;
  z-index: 8;
  padding: 8px 8px 8px 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--border-strong),
    var(--shadow);
}

form:not([data-changed]) .when-changed {
  display: none;
}

.short-field {
  max-width: 200px;
}

.hideable-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 84px;
  align-items: start;
  gap: 16px;
}

.hideable-field .form-switch {
  margin-top: 36px;
}

form:not(:has([value='choice']:checked)) .when-choice-type,
form:not(:has([value='fixedOff']:checked)) .when-fixed-off {
  display: none;
}

.percent-sign {
  margin: 35px 0 0 -6px;
  color: var(--text-muted);
}

form:has([value='fixedOff']:checked) .percent-sign {
  display: none;
}

@media (max-width: 639px) {
  .field-row:not(.amount-row) {
    grid-template-columns: minmax(0, 1fr);
  }

  /* iOS zooms in on an input whose text is smaller. */
  .form-control,
  .form-select {
    font-size: 1rem;
  }
}
