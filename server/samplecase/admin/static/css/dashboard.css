.bar-chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  margin: 0;
  padding: 0;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
  list-style: none;
}

.bar-chart svg {
  display: block;
  width: 100%;
  height: 190px;
  margin-bottom: 8px;
  overflow: visible;
  fill: var(--accent);
}

.bar-chart .is-empty {
  fill: var(--border);
}

.bar-chart text {
  fill: var(--text);
  font-weight: 600;
  text-anchor: middle;
}

.bar-chart li:last-child {
  color: var(--text);
  font-weight: 600;
}

.setup-progress {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text-muted);
}

.setup-steps {
  margin: 0;
  padding: 0;
}

.setup-steps li {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 16px;
  padding: 16px 20px;
  border-top: 1px solid var(--border);
}

@media (max-width: 991px) {
  .bar-chart time {
    white-space: nowrap;
  }

  .bar-chart li:nth-child(odd) time {
    opacity: 0;
  }
}
