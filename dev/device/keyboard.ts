/** Replaces the selection in `input`, as a hardware keyboard does. */
export function typeText(input: HTMLInputElement, text: string): void {
  input.focus();
  // No other API edits every input type and also fires the events that React listens to.
  input.ownerDocument.execCommand('insertText', false, text);
}

export function pressEnter(input: Element): void {
  input.dispatchEvent(new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}));
}
