type TextField = HTMLInputElement | HTMLTextAreaElement;

let lastFocusedElement: EventTarget | null = null;

export function trackFocus(): void {
  document.addEventListener('focusin', event => {
    lastFocusedElement = event.target;
  });
}

/** A click in the control panel takes the browser's focus, but not that of the simulated device. */
export function getFocusedField(): TextField | null {
  const element = document.hasFocus() ? document.activeElement : lastFocusedElement;
  const isTextField = element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
  return isTextField && element.isConnected ? element : null;
}

/** Replaces the selection in `field`, as a hardware keyboard does. */
export function typeText(field: TextField, text: string): void {
  field.focus();
  // No other API edits every input type and also fires the events that React listens to.
  field.ownerDocument.execCommand('insertText', false, text);
}

export function pressEnter(field: TextField): void {
  field.dispatchEvent(new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}));
}
