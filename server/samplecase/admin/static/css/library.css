.upload-button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.upload-queue {
  max-height: 360px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}

.upload-queue li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 20px;
}

.upload-queue li + li {
  border-top: 1px solid var(--border);
}

.upload-queue li > div {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.upload-queue progress {
  width: 100%;
  margin-top: 4px;
}

.upload-queue [data-state='failed'] small {
  color: var(--danger);
}

.upload-queue:empty,
.upload-queue li:not([data-state='active']) .when-active,
.upload-queue li:not([data-state='done']) .when-done,
.upload-queue li:not([data-state='failed']) .when-failed,
.upload-queue li[data-state='active'] .when-settled {
  display: none;
}

.drop-overlay {
  position: fixed;
  inset: 0;
  z-index: 1200;
  display: grid;
  place-items: center;
  background: rgb(15 23 42 / 50%);
}

.drop-overlay p {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 32px 40px;
  border-radius: 20px;
  outline: 2px dashed var(--accent);
  outline-offset: -10px;
  background: var(--surface);
  color: var(--accent);
  font-size: 1.125rem;
  font-weight: 600;
  pointer-events: none;
}

.document-preview {
  width: 100%;
  height: auto;
  max-height: 400px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--background);
  object-fit: contain;
}

.document-placeholder {
  padding: 32px;
  text-align: center;
}

.document-placeholder .icon-box {
  width: 72px;
  height: 72px;
  border-radius: 20px;
  font-size: 1.75rem;
}
