html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* A phone has no persistent scrollbar and draws no ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

[aria-modal] :focus-visible {
  outline: none;
}

/* react-native-web's switch has a teal thumb of its own. This draws the switch of iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    position: absolute;
    inset: 2px auto auto 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px;
  }
}

/* On a phone, a covered screen keeps its layout, and so its lists keep their scroll offsets. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.startup-hint {
  margin: auto;
  color: #64748b;
  font-size: 14px;
  animation: appear 0.2s 3s backwards;
}

@keyframes appear {
  from {
    opacity: 0;
    translate: 0 -16px;
  }
}

/* System bars */

body:has(.system-bars) {
  --inset-top: 48px;
  --inset-side: 0px;
  --inset-bottom: 24px;
  --status-bar-padding: 32px;

  /* Phone in landscape */
  @media (height < 500px) {
    --inset-top: 0px;
    --inset-side: 48px;
    --inset-bottom: 20px;
  }

  /* Tablet */
  @media (width >= 700px) and (height >= 700px) {
    --inset-top: 28px;
    --inset-bottom: 20px;
    --status-bar-padding: 16px;
  }

  /* A page cannot set env(safe-area-inset-*), so this pads the hidden element from which
     react-native-safe-area-context reads them. */
  > div[style*='safe-area-inset-top'] {
    padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
  }
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--inset-top);
  padding: 0 var(--status-bar-padding);
  overflow: hidden;
  color: #0f172a;

  time {
    flex: 1;
    font-size: 15px;
    font-weight: 600;
  }

  .connection {
    font: 17px Ionicons;
  }

  .battery {
    font: 25px Ionicons;
  }
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #80808099;
}

body:has([data-bar-style='light-content']) .status-bar {
  color: white;
}

body:has([data-bar-hidden='true']) .status-bar {
  display: none;
}

.system-banner {
  position: fixed;
  inset: calc(var(--inset-top, 0px) + 8px) 10px auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  gap: 12px;
  width: min(100% - 20px, 420px);
  margin: auto;
  padding: 14px;
  border-radius: 22px;
  background: #f8fafc;
  box-shadow: 0 12px 32px #0f172a40;
  color: #0f172a;
  font-size: 14px;
  line-height: 1.35;
  text-align: left;
  overflow-wrap: anywhere;
  animation: appear 0.2s;

  img {
    width: 38px;
  }

  strong {
    display: block;
    font-weight: 600;
  }
}

/* Device views */

.device-view {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
}

.camera-view {
  object-fit: cover;
  filter: brightness(0.6);

  &[data-torch='true'] {
    filter: none;
  }
}

.pdf-view {
  padding: 12px 12px 0;
  overflow-y: auto;

  canvas {
    width: min(100%, 800px);
    margin: 0 auto 12px;
    background: white;
    box-shadow: 0 1px 6px #0f172a26;
  }
}

.date-picker {
  height: 56px;
  margin: 16px;
  padding: 0 16px;
  border: 1px solid #94a3b866;
  border-radius: 12px;
  color: FieldText;
  font-size: 19px;
}
