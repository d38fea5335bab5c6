/* Parts of the pages that show one record. */
.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px 24px;
}

.details dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.details dd {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.totals {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 6px 28px;
  padding: 16px 20px;
  border-top: 1px solid var(--border);
}

.totals dt {
  color: var(--text-muted);
  font-weight: 400;
}

.totals dd:last-child {
  font-size: 1.25rem;
  font-weight: 700;
}

.card.next-link {
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 20px;
  color: var(--accent);
  text-decoration: none;
  overflow-wrap: anywhere;
}

.next-link:hover {
  border-color: var(--border-control);
}

.next-link small {
  display: block;
}

.signature {
  width: 100%;
  height: 120px;
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  object-fit: contain;
}

.timeline {
  margin: 0;
  padding: 0;
}

.timeline > li {
  position: relative;
  display: grid;
  padding: 0 0 16px 24px;
}

.timeline > li:last-child {
  padding-bottom: 0;
}

.timeline > li::before {
  position: absolute;
  top: 6px;
  left: 0;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--tone);
  content: '';
}

.timeline > li:not(:last-child)::after {
  position: absolute;
  inset: 20px auto -2px 4px;
  width: 2px;
  background: var(--border);
  content: '';
}
