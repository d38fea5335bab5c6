/*
 * On a phone, a row has two lines: its first cell and its trailing-cell, then its other cells.
 * A secondary-cell, which would mean nothing without its heading, is left out.
 */
@media (max-width: 639px) {
  .table-stacked,
  .table-stacked > * {
    display: block;
  }

  .table-stacked tr {
    --checkbox-width: 0px;
    --picture-width: 0px;
    position: relative;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: 10px;
    padding: 10px 20px 10px calc(20px + var(--checkbox-width) + var(--picture-width));
    border-bottom: 1px solid var(--border);
  }

  .table-stacked tbody tr:last-child {
    border-bottom: 0;
  }

  .table-stacked tr:has(.select-cell) {
    --checkbox-width: 26px;
  }

  .table-stacked tr:has(.row-summary) {
    --picture-width: 54px;
  }

  .table-stacked tr:has(.avatar) {
    --picture-width: 48px;
  }

  /* The line break. */
  .table-stacked tr::after {
    order: 1;
    width: 100%;
    content: '';
  }

  .table.table-stacked tr > :is(th, td) {
    padding: 0;
    border: 0;
  }

  .table.table-stacked .row-actions {
    width: auto;
    margin-left: auto;
  }

  .table-stacked td:not(:first-child, .select-cell + td, .trailing-cell) {
    order: 2;
    margin-top: 4px;
    color: var(--text-muted);
    font-size: 0.8125rem;
  }

  .table-stacked td:not(:first-child, .select-cell + td) small {
    display: inline;
    margin-left: 6px;
  }

  .table-stacked td:first-child,
  .table-stacked .select-cell + td {
    flex: 1 1 0;
    min-width: 0;
  }

  .table-stacked .select-cell {
    position: absolute;
    left: -4px;
  }

  .table-stacked .row-summary {
    min-width: 0;
    margin-left: calc(-1 * var(--picture-width));
  }

  .table-stacked .secondary-cell,
  .table-stacked thead:not(:has(.select-cell)),
  .table-stacked th:not(.select-cell, .select-cell + th) {
    display: none;
  }

  .table-stacked .unit-price-cell::before {
    margin-left: -6px;
    content: '×';
  }
}
