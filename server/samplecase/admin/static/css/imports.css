.import-steps {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  margin: 0;
  padding: 0;
  color: var(--text-muted);
  font-weight: 600;
  list-style: none;
}

.import-steps li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.import-steps li:not(:last-child)::after {
  width: 8px;
  height: 8px;
  border: solid var(--text-muted);
  border-width: 1.5px 1.5px 0 0;
  content: '';
  transform: rotate(45deg);
}

.import-steps .icon {
  font-size: 1.25rem;
}

.import-steps .is-complete {
  color: var(--text);
}

.import-steps .is-complete .icon {
  color: var(--success);
}

.import-steps [aria-current] {
  color: var(--accent);
}

.file-drops {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 16px;
}

.file-drop {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 32px 24px 24px;
  border: 1px dashed var(--border-control);
  border-radius: var(--radius-card);
  text-align: center;
}

.file-drop:hover,
.file-drop:focus-within,
.file-drop:has(.file-drop-selection:not(:empty)) {
  border: 1px solid var(--accent);
  background: var(--background);
}

.file-drop:has(> :focus-visible),
.file-drop label:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

/* The input covers the area, so that the browser itself handles a drop. */
.file-drop > input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.file-drop .icon-box {
  margin-bottom: 6px;
}

.file-drop small {
  max-width: 360px;
}

.file-drop label {
  position: relative;
  cursor: pointer;
}

.file-drop-prompt {
  color: var(--accent);
  font-weight: 600;
}

.file-drop-selection {
  padding: 0 10px;
  border-radius: 8px;
  background: var(--accent-soft);
  color: var(--accent);
  overflow-wrap: anywhere;
}

.file-drop-selection:empty,
.file-drop-selection:not(:empty) + .file-drop-prompt {
  display: none;
}

.upload-actions {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 16px;
}

.upload-actions .field-error {
  margin: 0;
}

.import-progress {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--text-muted);
}

.import-progress progress {
  width: min(360px, 50vw);
}

.import-progress progress:indeterminate {
  background: linear-gradient(var(--accent) 0 0) 50% / 30% no-repeat var(--border);
  animation: slide-progress 1.1s ease-in-out -0.5s infinite alternate;
}

.import-progress progress:indeterminate::-webkit-progress-bar {
  background: none;
}

.import-progress progress:indeterminate::-moz-progress-bar {
  background: none;
}

@keyframes slide-progress {
  from {
    background-position: 0;
  }
  to {
    background-position: 100%;
  }
}

.job-progress .import-progress {
  flex-direction: column;
}

.import-failure .icon-box {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
}

.sheet-choices .radio-group {
  display: flex;
  flex-wrap: wrap;
}

.sheet-choices .radio-group label {
  flex: 0 1 auto;
}

.column-table th small {
  display: block;
  font-weight: 400;
}

.column-table table {
  table-layout: fixed;
}

.column-table th:first-child {
  width: 22%;
  font-weight: 600;
}

.column-table th:last-child {
  width: 420px;
}

.column-table tr:has([value='']:checked) :is(th, select) {
  color: var(--text-muted);
  font-weight: 400;
}

.column-table select:has([value='']:checked) {
  border-style: dashed;
  background-color: var(--background);
}

/* A value that does not fit wraps to a second line, which is cut off. */
.column-samples {
  display: flex;
  flex-wrap: wrap;
  overflow: hidden;
  height: 1.5rem;
  gap: 6px;
}

.column-samples span {
  overflow: hidden;
  min-width: 2em;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--surface-raised);
  font-size: 0.8125rem;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.column-target {
  display: flex;
  gap: 8px;
}

.column-target > div {
  display: none;
  flex: 0 0 124px;
}

.column-target .when-attribute {
  flex-basis: 216px;
}

.column-target .when-price {
  flex-basis: 84px;
}

.column-target:has([value='attribute']:checked) .when-attribute,
.column-target:has([value$='price']:checked) .when-price,
.column-target:has([value='range_price']:checked) .when-range-price {
  display: block;
}

.report-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 16px;
  margin: 4px 0 -4px;
}

.import-counts dd {
  font-size: 1.75rem;
}

.import-counts dd small {
  display: inline;
}

.import-counts .is-alarming {
  color: var(--danger);
}

.cell-value {
  min-width: 140px;
  max-width: 320px;
  overflow-wrap: anywhere;
}

.cell-file-name {
  width: 40%;
}

.cell-advice {
  min-width: 260px;
}

.table .new-value {
  color: var(--accent);
  font-weight: 600;
}

@media (max-width: 767px) {
  .import-steps,
  .import-steps li {
    gap: 6px;
    font-size: 0.75rem;
  }

  .import-steps .icon {
    font-size: 1rem;
  }

  .import-counts dd small {
    display: block;
  }

  .column-table thead {
    display: none;
  }

  .column-table tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    padding: 12px 16px;
  }

  .column-table tr + tr {
    border-top: 1px solid var(--border);
  }

  .column-table .table tbody tr > * {
    width: auto;
    padding: 0;
    border: 0;
  }

  .column-target .when-attribute {
    flex-basis: 50%;
  }

  .column-target :is(.when-price, .when-range-price) {
    flex-basis: 72px;
  }
}
