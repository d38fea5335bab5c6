:root {
  color-scheme: light dark;
  --accent: light-dark(#4f46e5, #a5b4fc);
  --background: light-dark(#e2e8f0, #020617);
  --surface: light-dark(#ffffff, #1e293b);
  --surface-sunken: light-dark(#f1f5f9, #0f172a);
  --border: light-dark(#e2e8f0, #2b3a52);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-muted: light-dark(#5b6b82, #94a3b8);
}

* {
  box-sizing: border-box;
  margin: 0;
}

#root {
  display: grid;
  grid-template: 100vh / 1fr 360px;
  background: radial-gradient(circle at 38% 40%, var(--surface-sunken), var(--background) 70%);
  color: var(--text);
  font:
    13px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
  accent-color: var(--accent);
}

/* Device */

main {
  position: relative;
  overflow: clip;
}

.device {
  --radius: 46px;
  --bezel: 11px;
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  padding: var(--bezel);
  border-radius: calc(var(--radius) + var(--bezel));
  background: #0b0f19;
  box-shadow:
    0 0 0 1.5px #475569,
    0 0 0 3px #1e293b,
    0 28px 56px -16px #0f172a80;

  &.tablet {
    --radius: 20px;
    --bezel: 18px;
  }

  /* Camera cutout */
  &.phone::after {
    content: '';
    position: absolute;
    border-radius: 14px;
    background: #0b0f19;
    pointer-events: none;
  }

  &.portrait::after {
    inset: 21px calc(50% - 50px) auto;
    height: 28px;
  }

  &.landscape::after {
    inset: calc(50% - 50px) auto calc(50% - 50px) 21px;
    width: 28px;
  }

  iframe {
    display: block;
    border: 0;
    border-radius: var(--radius);
    background: var(--surface-sunken);
  }
}

/* Control panel */

aside {
  display: flex;
  flex-direction: column;
  gap: 18px;
  padding: 20px;
  border-left: 1px solid var(--border);
  background: var(--surface);
  overflow-y: auto;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;

  img {
    width: 32px;
  }

  a {
    color: var(--accent);
    font-weight: 600;
    text-decoration: none;
  }
}

h1 {
  flex: 1;
  font-size: 17px;
}

h2 {
  color: var(--text-muted);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

section {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

small {
  display: block;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 400;
}

button,
input[list],
.list-item {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

button,
label,
.list-item {
  display: flex;
  align-items: center;
  gap: 6px;
  font-weight: 500;
  cursor: pointer;
}

button {
  justify-content: center;
}

button:hover,
.list-item:hover {
  background: var(--surface-sunken);
}

.icon {
  font: 16px Ionicons;
}

.row {
  display: flex;
  gap: 6px;

  > * {
    flex: 1;
    min-height: 34px;
  }

  > input {
    flex: 2;
    min-width: 0;
  }
}

.list-item {
  gap: 10px;
  padding: 6px 12px;
  text-align: left;
  text-decoration: none;
  overflow-wrap: anywhere;

  img {
    width: 40px;
    border-radius: 6px;
  }

  .icon {
    margin-left: auto;
    color: var(--accent);
  }
}

.segmented-control {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surface-sunken);

  button {
    flex: 1;
    min-height: 30px;
    border: 0;
    color: var(--text-muted);
  }

  button[aria-pressed='true'] {
    background: var(--surface);
    box-shadow: 0 1px 3px #0f172a26;
    color: var(--text);
  }
}
