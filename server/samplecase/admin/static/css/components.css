.icon {
  display: inline-flex;
  flex: none;
  font-size: 1.15em;
  vertical-align: -0.15em;
}

.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 34px;
  height: 34px;
  padding: 0;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text-muted);
}

.icon-button:hover {
  background: var(--border);
  color: var(--text);
}

.icon-button:disabled {
  opacity: 0.3;
  pointer-events: none;
}

.text-button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  padding: 4px 0;
  border: 0;
  background: none;
  color: var(--accent);
  font-weight: 600;
  text-align: left;
}

.text-button:hover {
  text-decoration: underline;
}

.badge,
.avatar,
.icon-box,
.banner {
  background: var(--tone-soft);
  color: var(--tone);
}

.badge {
  padding: 6px 9px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 600;
}

.avatar,
.icon-box,
.thumbnail {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 42px;
  height: 42px;
  border-radius: 10px;
}

.avatar {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 650;
}

.icon-box {
  font-size: 1rem;
}

.thumbnail {
  background: var(--surface-raised);
  color: var(--text-muted);
  object-fit: cover;
}

.color-dot {
  flex: none;
  width: 10px;
  height: 10px;
}

.section-label {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.multiline {
  white-space: pre-line;
}

.card {
  --bs-card-border-color: var(--border);
  --bs-card-border-radius: var(--radius-card);
  --bs-card-spacer-x: 20px;
  --bs-card-spacer-y: 20px;
}

.card-flush {
  overflow: clip;
}

.card-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 18px 20px 14px;
}

.card-heading p {
  margin-top: 4px;
  color: var(--text-muted);
}

.card-heading > a {
  white-space: nowrap;
}

.card-heading + .card-body {
  padding-top: 0;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(165px, 1fr));
  gap: 16px;
}

.statistic {
  gap: 4px;
  padding: 16px 20px;
}

.statistic dd {
  font-size: clamp(1.125rem, 1.9vw, 1.5rem);
  font-weight: 700;
  line-height: 1.3;
}

.statistic a {
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
}

.statistic:has(a):hover {
  border-color: var(--border-control);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}

.empty-state .icon-box {
  width: 60px;
  height: 60px;
  margin-bottom: 8px;
  border-radius: 18px;
  font-size: 1.375rem;
}

.empty-state :is(h1, h2) {
  font-size: 1.125rem;
}

.empty-state p {
  max-width: 420px;
  text-wrap: balance;
  margin-bottom: 8px;
  color: var(--text-muted);
}

.banner {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  padding: 14px 18px;
  border-radius: var(--radius-control);
}

.banner > .icon {
  margin-top: 2px;
}

.banner > div {
  display: grid;
  gap: 6px;
}

.banner a {
  color: inherit;
  text-decoration: underline;
}

:is(.banner, .dialog) ul:not([class]) {
  margin: 0;
  padding-left: 18px;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.card-placeholder {
  padding: 0 20px 20px;
  color: var(--text-muted);
}

progress {
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--border);
}

progress::-webkit-progress-value {
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}
