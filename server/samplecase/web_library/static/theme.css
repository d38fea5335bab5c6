/* Adapts the back office's tokens and controls to a phone, in light and dark. */

:root {
  --radius-card: 20px;
  --bs-body-font-size: 0.9375rem;
  --bs-body-bg: var(--surface);
}

.btn {
  --bs-btn-font-size: 0.9375rem;
  --bs-btn-border-radius: 16px;
  --bs-btn-padding-x: 20px;

  min-height: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --surface-raised: #334155;
    --text: #f1f5f9;
    --text-muted: #94a3b8;
    --border: #2b3a52;
    --border-strong: #475569;
    --danger: #fda4af;
  }

  /* On body, so that they override the brand stylesheet's values on :root. */
  body {
    --accent: var(--accent-on-dark);
    --accent-soft: var(--surface);
  }

  .tone-rose {
    --tone-soft: #4c2638;
  }

  .tone-blue {
    --tone: #93c5fd;
    --tone-soft: #233b63;
  }

  .tone-green {
    --tone: #6ee7b7;
    --tone-soft: #1b4648;
  }

  .tone-amber {
    --tone: #fcd34d;
    --tone-soft: #494031;
  }

  .tone-cyan {
    --tone: #67e8f9;
    --tone-soft: #19455a;
  }

  .tone-violet {
    --tone: #c4b5fd;
    --tone-soft: #37346a;
  }
}
