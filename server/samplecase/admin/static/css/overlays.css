/* The dialog and the notices. */
.dialog {
  width: min(100% - 32px, 480px);
  max-height: 86vh;
  margin-top: 10vh;
  padding: 24px;
  border: 0;
  border-radius: 20px;
  box-shadow: var(--shadow);
  color: inherit;
}

.dialog:has(.picker) {
  overflow: visible;
}

.dialog::backdrop {
  background: rgb(15 23 42 / 50%);
}

.dialog h2 {
  margin-bottom: 14px;
  font-size: 1.1875rem;
}

.dialog-actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 22px;
}

body > .notices {
  position: fixed;
  bottom: 88px;
  left: 50%;
  z-index: 1100;
  width: max-content;
  max-width: 90vw;
  transform: translateX(-50%);
  pointer-events: none;
}

.notice {
  margin-top: 12px;
  padding: 12px 18px;
  border-left: 5px solid #34d399;
  border-radius: var(--radius-control);
  background: var(--dark);
  color: var(--surface);
  font-weight: 500;
}

body > .notices .notice {
  box-shadow: var(--shadow);
  animation: hide-notice 0.3s var(--notice-duration, 6s) forwards;
}

.notice-error {
  --notice-duration: 15s;
  border-left-color: #fb7185;
}

@keyframes hide-notice {
  to {
    visibility: hidden;
    opacity: 0;
  }
}
