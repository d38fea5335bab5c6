.library-header {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 8px 0;
  background: var(--brand);
  color: var(--on-brand);
}

.library-header :focus-visible {
  outline-color: var(--on-brand);
}

.library-title,
.library-search,
.library-content {
  width: calc(100% - 32px);
  max-width: 720px;
  margin: 0 auto;
}

.library-title {
  display: flex;
  align-items: center;
  min-height: 48px;
}

.library-title > div {
  flex: 1;
  min-width: 0;
}

.library-title h1 {
  overflow: hidden;
  font-size: 1.1875rem;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.library-title p {
  font-size: 0.8125rem;
}

.header-button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  color: inherit;
  font-size: 1.0625rem;
}

.header-button:first-child {
  margin-left: -12px;
}

.header-button:last-child {
  margin-right: -10px;
}

.header-button:active {
  opacity: 0.6;
}

.library-search {
  position: relative;
  margin-top: 4px;
  margin-bottom: 6px;
}

.library-search .icon {
  position: absolute;
  top: 50%;
  left: 14px;
  color: var(--text-muted);
  font-size: 0.9375rem;
  transform: translateY(-50%);
}

.library-search input {
  width: 100%;
  min-height: 44px;
  padding: 0 12px 0 40px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font-size: 1rem;
  appearance: none;
}

.library-search ::placeholder {
  color: var(--text-muted);
}

.library-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 12px 0 32px;
}

.library-content .section-label {
  margin-top: 8px;
}

.folder-grid {
  --folder-min-width: 9.5rem;
}

.folder-breadcrumb {
  margin: -8px 0 -14px;
}

.folder-breadcrumb a,
.password-link {
  padding: 11px 0;
}

.password-link {
  margin: -8px 0 -12px;
  text-align: center;
}

.document-row,
.document-row:hover {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  color: var(--text);
  text-decoration: none;
}

.document-row + .document-row {
  border-top: 1px solid var(--border);
}

.document-row:active {
  background: var(--surface-raised);
}

.document-row:focus-visible {
  outline-offset: -4px;
}

.document-row > .icon {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.document-text {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.library-account {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 10px;
  margin-top: 16px;
}

.pdf-page {
  margin: 0 -8px;
}

.pdf-page img {
  width: 100%;
  height: auto;
  border-radius: 4px;
  background: var(--surface-raised);
  box-shadow: 0 1px 4px rgb(15 23 42 / 20%);
}

.pdf-page figcaption {
  margin-top: 6px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}

.media-viewer {
  width: 100%;
  border-radius: var(--radius-control);
}

video.media-viewer {
  max-height: 80vh;
  background: #000;
}

.empty-state h2 {
  max-width: 100%;
}
