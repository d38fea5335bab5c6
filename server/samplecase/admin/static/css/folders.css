/* Shared by the back office and the web library. */

.folder-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--folder-min-width, 220px), 1fr));
  gap: 12px;
}

.card.folder-card {
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  color: var(--text);
  text-decoration: none;
  overflow-wrap: anywhere;
}

.folder-card:hover {
  border-color: var(--border-control);
}

.folder-card:active {
  background: var(--surface-raised);
}

.folder-card .icon {
  color: #f59e0b;
  font-size: 1.75rem;
}

.folder-card small {
  display: block;
}

.folder-breadcrumb {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  color: var(--text-muted);
  overflow-wrap: anywhere;
}

.folder-breadcrumb .icon {
  font-size: 0.75rem;
}
