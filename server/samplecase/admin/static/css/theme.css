/* Design tokens, and Bootstrap's variables in terms of them. /admin/brand.css replaces the brand. */
:root {
  --brand: #4f46e5;
  --on-brand: #fff;
  --accent: #4f46e5;
  --accent-soft: #e9e8fb;
  --accent-on-dark: #a5b4fc;
  --button: #4f46e5;
  --on-button: #fff;

  --background: #f8fafc;
  --surface: #fff;
  --surface-raised: #f1f5f9;
  --text: #0f172a;
  --text-muted: #5b6b82;
  --border: #e2e8f0;
  --border-strong: #cbd5e1;
  --border-control: #8593a8;
  --dark: #0f172a;
  --dark-raised: #283044;
  --on-dark: #e2e8f0;
  --on-dark-muted: #94a3b8;
  --danger: #be123c;
  --danger-soft: #ffe4e6;
  --success: #047857;
  --radius-card: 16px;
  --radius-control: 12px;
  --shadow: 0 12px 32px rgb(15 23 42 / 18%);

  --bs-body-font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Inter, Roboto, 'Noto Sans', Arial, sans-serif;
  --bs-body-font-size: 0.875rem;
  --bs-body-color: var(--text);
  --bs-secondary-color: var(--text-muted);
  --bs-border-color: var(--border);
  --bs-border-radius: var(--radius-control);
  scroll-behavior: auto;
  scroll-padding-block: 80px 110px;
}

body {
  background: var(--background);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1rem;
  font-weight: 650;
}

h3 {
  font-size: 0.875rem;
  font-weight: 650;
}

strong {
  font-weight: 600;
}

small {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
p a {
  text-decoration: underline;
}

:focus-visible,
.btn:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.btn {
  --bs-btn-padding-x: 16px;
  --bs-btn-font-size: 0.875rem;
  --bs-btn-font-weight: 600;
  --bs-btn-border-color: transparent;
  --bs-btn-hover-color: var(--bs-btn-color);
  --bs-btn-hover-bg: var(--bs-btn-bg);
  --bs-btn-hover-border-color: var(--bs-btn-border-color);
  --bs-btn-active-color: var(--bs-btn-color);
  --bs-btn-active-bg: var(--bs-btn-bg);
  --bs-btn-active-border-color: var(--bs-btn-border-color);
  --bs-btn-disabled-color: var(--bs-btn-color);
  --bs-btn-disabled-bg: var(--bs-btn-bg);
  --bs-btn-disabled-border-color: transparent;
  --bs-btn-focus-box-shadow: none;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 40px;
  white-space: nowrap;
}

.btn:hover {
  box-shadow: 0 1px 4px rgb(15 23 42 / 22%);
  text-decoration: none;
}

.btn:active {
  filter: brightness(0.92);
}

.btn-primary {
  --bs-btn-color: var(--on-button);
  --bs-btn-bg: var(--button);
}

.btn-soft {
  --bs-btn-color: var(--accent);
  --bs-btn-bg: var(--accent-soft);
}

.btn-light {
  --bs-btn-color: var(--text);
  --bs-btn-bg: var(--surface);
  --bs-btn-border-color: var(--border-strong);
}

.btn-danger {
  --bs-btn-bg: var(--danger);
}

.btn-soft-danger {
  --bs-btn-color: var(--danger);
  --bs-btn-bg: var(--danger-soft);
}

.tone-accent {
  --tone: var(--accent);
  --tone-soft: var(--accent-soft);
}

.tone-gray {
  --tone: #475569;
  --tone-soft: #e2e8f0;
}

.tone-violet {
  --tone: #6d28d9;
  --tone-soft: #ede9fe;
}

.tone-amber {
  --tone: #92400e;
  --tone-soft: #fef3c7;
}

.tone-blue {
  --tone: #1d4ed8;
  --tone-soft: #dbeafe;
}

.tone-green {
  --tone: var(--success);
  --tone-soft: #d1fae5;
}

.tone-cyan {
  --tone: #0e7490;
  --tone-soft: #cffafe;
}

.tone-rose {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
}
