.phone-preview {
  position: sticky;
  top: 72px;
  width: 100%;
  max-width: 320px;
  margin: 0 auto;
  overflow: hidden;
  border: 8px solid var(--dark);
  border-radius: 40px;
  background: var(--background);
  pointer-events: none;
}

.preview-header {
  position: relative;
  height: 190px;
  padding: 34px 16px 0;
  background: var(--brand);
  color: var(--on-brand);
  isolation: isolate;
}

.preview-background,
.preview-header::after {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The same gradient keeps the app's text legible on the picture. */
.preview-header::after {
  background: linear-gradient(
    to right,
    var(--brand),
    color-mix(in srgb, var(--brand) 80%, transparent) 40%,
    transparent 70%
  );
  content: '';
}

.preview-header p {
  margin-top: 22px;
  font-size: 1.25rem;
  font-weight: 700;
}

.preview-company {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 36px;
  font-size: 1rem;
}

.preview-company img {
  flex: none;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--surface);
  object-fit: contain;
}

.preview-content {
  position: relative;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
  margin-top: -24px;
  padding: 0 14px 24px;
}

.preview-tile {
  display: grid;
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.preview-content .btn {
  grid-column: 1 / -1;
  min-height: 46px;
  margin-top: 110px;
}

@media (min-width: 740px) {
  .branding-columns {
    grid-template-columns: minmax(0, 1fr) 300px;
    gap: 24px;
  }
}
