.skip-link {
  position: fixed;
  z-index: 2000;
  padding: 12px 16px;
  background: var(--surface);
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 20;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 16px;
  background: var(--dark);
  color: var(--on-dark);
}

.top-bar .icon-button {
  width: 40px;
  height: 40px;
  font-size: 1.25rem;
}

.sidebar {
  --bs-offcanvas-width: 260px;
  --bs-offcanvas-border-width: 0;
}

.sidebar nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100%;
  padding: 16px 12px;
  overflow-y: auto;
  background: var(--dark);
  color: var(--on-dark);
}

:is(.sidebar, .top-bar) :is(a, .icon-button) {
  color: inherit;
  text-decoration: none;
}

:is(.sidebar, .top-bar) :focus-visible {
  outline-color: var(--on-dark);
}

.sidebar-brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 8px 16px;
  line-height: 1.3;
}

.sidebar-brand img {
  flex: none;
  width: 38px;
  height: 38px;
  border-radius: 11px;
  background: var(--surface);
  object-fit: contain;
}

.sidebar-brand strong {
  display: block;
  font-size: 1rem;
  overflow-wrap: anywhere;
}

.sidebar-brand small {
  color: var(--on-dark-muted);
}

.sidebar-link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  padding: 0 12px;
  border-radius: 10px;
  font-weight: 500;
}

.sidebar-link:hover,
.sidebar-link[aria-current],
:is(.sidebar, .top-bar) .icon-button:hover {
  background: var(--dark-raised);
  color: var(--surface);
}

.sidebar-link .badge {
  margin-left: auto;
}

.sidebar-footer {
  margin-top: auto;
  padding-top: 24px;
}

.sidebar-account {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px;
  margin-top: 8px;
  padding: 12px 0 0 4px;
  border-top: 1px solid var(--dark-raised);
}

.language-switch {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 12px;
  color: var(--text-muted);
}

.language-switch button {
  padding: 8px;
  border: 0;
  background: none;
  color: inherit;
}

.language-switch [aria-pressed='true'] {
  color: var(--text);
  font-weight: 600;
}

.sidebar .language-switch {
  --text: var(--on-dark);
  --text-muted: var(--on-dark-muted);
}

.page {
  padding: 24px 20px 32px;
}

.page-content,
.card-stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.page-content {
  max-width: 1240px;
  margin: 0 auto;
}

.page-narrow {
  max-width: 780px;
}

.page-header,
.page-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.page-header {
  min-height: 40px;
}

.page-title {
  display: flex;
  flex: 1 1 220px;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 12px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.page-title p {
  width: 100%;
  color: var(--text-muted);
}

/* A main column and a side column. With columns-equal, two halves. */
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.public-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  min-height: 100vh;
  padding: 24px 16px 10vh;
}

.public-name {
  margin-bottom: 8px;
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1;
}

.public-page .card {
  flex: none;
  width: min(100%, 400px);
  padding: 28px;
}

.public-page h1 {
  font-size: 1.1875rem;
  text-align: center;
}

.public-page :is(.btn, .form-control) {
  min-height: 44px;
}

.public-page .empty-state {
  padding: 0;
}

.public-advice {
  color: var(--text-muted);
  text-align: center;
}

@media (min-width: 992px) {
  .sidebar {
    position: fixed;
    inset: 0 auto 0 0;
    width: 232px;
  }

  .page {
    margin-left: 232px;
    padding-inline: 28px;
  }
}

@media (min-width: 1140px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 320px;
  }

  .columns-equal {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (max-width: 639px) {
  .page {
    padding: 16px 16px 32px;
  }

  .page-title {
    flex-basis: 150px;
  }

  .page-title h1 {
    font-size: 1.375rem;
  }

  .page-header .page-actions:has(.btn + .btn) {
    width: 100%;
  }

  .page-header .btn {
    --bs-btn-padding-x: 12px;
    flex-grow: 1;
  }

  .page-header .btn:not(.btn-primary) .icon {
    display: none;
  }
}

@media print {
  .page {
    margin: 0;
    padding: 0;
  }
}
