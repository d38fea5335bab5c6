type TextField = HTMLInputElement | HTMLTextAreaElement;

let lastFocusedElement: EventTarget | null = null;

function isTextField(element: EventTarget | null): element is TextField {
  return element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
}

export function trackFocus(): void {
  document.addEventListener('focusin', event => {
    lastFocusedElement = event.target;
  });
  // A tap on a phone leaves the focus in the hidden scanner field. A mouse press would move it, and
  // the field's reclaiming it would cancel a long press.
  document.addEventListener('mousedown', event => {
    if (getFocusedField()?.ariaHidden === 'true' && !isTextField(event.target)) {
      event.preventDefault();
    }
  });
}

/** A click in the control panel takes the browser's focus, but not that of the simulated device. */
export function getFocusedField(): TextField | null {
  const element = document.hasFocus() ? document.activeElement : lastFocusedElement;
  return isTextField(element) && element.isConnected ? element : null;
}

/** Replaces the selection in `field`, as a hardware keyboard does. */
export function typeText(field: TextField, text: string): void {
  field.focus();
  // No other API edits every input type and also fires the events that React listens to.
  field.ownerDocument.execCommand('insertText', false, text);
}

export function pressEnter(field: TextField): void {
  field.dispatchEvent(new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}));
  if (field instanceof HTMLTextAreaElement) {
    typeText(field, '\n');
  }
}
