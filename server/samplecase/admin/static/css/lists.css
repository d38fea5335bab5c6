.filter-bar,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.filter-bar > .search-field {
  flex: 1 1 240px;
}

.filter-bar :is(.form-select, [type='date']) {
  width: auto;
  max-width: 220px;
}

.filter-bar .picker {
  width: 190px;
}

.date-range {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--text-muted);
}

.chip {
  padding: 7px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.8125rem;
}

.chip span {
  margin-left: 2px;
  font-weight: 400;
}

.chip:hover {
  border-color: var(--border-control);
  text-decoration: none;
}

.chip[aria-current] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}

.table-responsive {
  position: relative;
  outline-offset: -2px;
}

.table {
  --bs-table-bg: transparent;
  --bs-table-color: var(--text);
  margin: 0;
  vertical-align: middle;
}

.table :is(th, td) {
  padding: 10px 12px;
}

.table :is(th, td):first-child {
  padding-left: 20px;
}

.table :is(th, td):last-child {
  padding-right: 20px;
}

.table thead th {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  vertical-align: middle;
  white-space: nowrap;
}

.table > :last-child > tr:last-child > * {
  border-bottom: 0;
}

.table td small,
.row-summary small {
  display: block;
}

.table tr:has(.row-link):hover {
  background: var(--background);
  cursor: pointer;
}

.table tr:has([data-select-row]:checked) {
  background: var(--surface-raised);
}

.row-link {
  padding: 0;
  border: 0;
  background: none;
  color: var(--text);
  font-weight: 600;
  text-align: left;
}

/* A picture or an icon beside one or two lines of text. */
.row-summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 170px;
  overflow-wrap: anywhere;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.table .row-actions {
  width: 1%;
  padding-block: 6px;
  text-align: right;
  white-space: nowrap;
}

.table .select-cell:first-child {
  width: 46px;
  padding: 0;
}

.select-cell label {
  display: flex;
  padding: 12px 8px 12px 20px;
  cursor: pointer;
}

.select-cell .form-check-input {
  margin: 0;
  font-size: 1rem;
}

.paging {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
}

.paging span {
  margin-right: auto;
}

.bulk-bar {
  position: sticky;
  bottom: 16px;
  z-index: 5;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  order: 1;
  gap: 8px 16px;
  margin: 8px 12px 12px;
  padding: 8px 8px 8px 18px;
  border-radius: var(--radius-card);
  background: var(--dark);
  color: var(--surface);
}

.bulk-bar :focus-visible {
  outline-color: var(--on-dark);
}

.bulk-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-left: auto;
}

.bulk-actions .btn {
  --bs-btn-padding-x: 10px;
  --bs-btn-font-size: 0.8125rem;
  --bs-btn-color: var(--surface);
  --bs-btn-bg: var(--dark-raised);
  --bs-btn-border-color: transparent;
  min-height: 36px;
}

@media (max-width: 639px) {
  .filter-bar > .search-field,
  .filter-bar .date-range {
    flex-basis: 100%;
  }

  .filter-bar :is(.form-select, [type='date'], .picker) {
    flex: 1 1 140px;
    min-width: 0;
    max-width: none;
  }

  .chips {
    gap: 6px;
  }

  .chip {
    padding-inline: 10px;
  }

  .bulk-actions {
    margin-left: -10px;
  }

  .bulk-actions .btn {
    flex-grow: 1;
  }
}
