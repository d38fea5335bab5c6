.attributes,
.attributes ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.attributes {
  display: grid;
  gap: 8px;
}

.attributes:not(:has(li)) {
  display: none;
}

.attribute {
  display: grid;
  grid-template-columns: 124px minmax(0, 1fr) auto;
  align-items: start;
  gap: 0 12px;
  padding: 10px;
  border-radius: var(--radius-control);
  background: var(--surface-raised);
}

.attribute .field-error {
  grid-column: 1 / -1;
}

.attribute-values {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.attribute-values ul {
  display: contents;
}

.attribute-values .text-button {
  gap: 0;
  min-height: 34px;
}

.attribute-value {
  position: relative;
  max-width: 100%;
}

:is(.attribute, .sku-grid) .form-control {
  min-height: 34px;
  padding: 4px 9px;
  border-radius: 9px;
  font-size: 0.8125rem;
}

.attribute .attribute-value .form-control {
  width: auto;
  min-width: 84px;
  max-width: 100%;
  padding: 4px 32px 4px 12px;
  border-radius: 999px;
  field-sizing: content;
}

.attribute-value .icon-button {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  font-size: 0.625rem;
}

.sku-grid .banner {
  margin: 0 20px 12px;
}

.sku-grid .table :is(th, td) {
  padding: 4px 3px;
  border: 0;
  vertical-align: top;
}

.sku-grid .table thead th {
  padding: 8px 12px;
}

.sku-grid .table :is(th, td):first-child {
  padding-left: 20px;
}

.sku-grid .table td:last-child {
  padding-right: 12px;
}

.sku-grid tbody {
  border-top: 1px solid var(--border);
}

.sku-grid .table tbody tr:first-child td {
  padding-top: 10px;
}

.sku-grid .table tbody tr:last-child td {
  padding-bottom: 10px;
}

.sku-grid .table tbody th {
  padding-block: 10px 0;
  font-weight: 600;
}

.sku-grid .table td.field-error {
  color: var(--danger);
}

.sku-grid .name-column {
  min-width: 150px;
}

.sku-grid .code-column {
  width: 17%;
  min-width: 132px;
}

.sku-grid .price-column {
  width: 10%;
  min-width: 74px;
}

.sku-grid [inputmode='decimal'] {
  text-align: right;
}

.sku-grid .table .range-row td:first-child {
  padding: 11px 8px 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: right;
}

.sku-grid-actions:has(button) {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}

/* With many currencies the table scrolls sideways, and the buttons stay in view. */
.sku-grid .table .row-actions {
  position: sticky;
  right: 0;
  background: var(--surface);
}

@media (max-width: 639px) {
  .attribute {
    grid-template-columns: minmax(0, 1fr) auto;
    row-gap: 8px;
  }

  .attribute-values {
    grid-area: 2 / 1 / auto / -1;
  }

  /* The name, the two codes and the prices each take a line. */
  .sku-grid :is(.table, thead, tbody) {
    display: block;
  }

  .sku-grid tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    padding: 4px 13px;
  }

  #sku-grid tr > * {
    flex: 1 1 0;
    min-width: 64px;
    padding: 3px;
  }

  #sku-grid tr:not(.range-row) > :first-child {
    flex-basis: 100%;
  }

  #sku-grid tr:not(.range-row) > :is(:nth-child(2), :nth-child(3)),
  #sku-grid .range-row > :nth-child(-n + 2) {
    flex-basis: 50%;
  }

  #sku-grid :is(.row-actions, thead td) {
    flex: 0 0 78px;
  }
}
