.category-columns .table {
  border-top: 1px solid var(--border);
}

.category-columns .table td {
  padding-block: 0;
}

.category-columns .table .row-actions {
  padding-inline: 0 12px;
}

.category-columns tr {
  scroll-margin-top: 40vh;
}

.category-columns tr:is(:hover, :target) {
  background: var(--background);
}

.tree-node {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 46px;
}

.tree-node > .icon {
  color: var(--text-muted);
}

.tree-name {
  overflow-wrap: anywhere;
}

.tree-indent {
  flex: none;
  align-self: stretch;
  width: 9px;
  margin-left: 7px;
  border-left: 1px solid var(--border-strong);
}

.count-link {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

@media (min-width: 1140px) {
  .category-columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  }
}

@media (max-width: 639px) {
  .category-columns tr {
    padding-block: 4px;
  }

  .tree-node {
    min-height: 32px;
  }
}
