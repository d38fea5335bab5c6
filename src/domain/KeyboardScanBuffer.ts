/**
 * Separates consecutive keyboard-mode scans in one text field. The next scan can begin before the
 * field is cleared, and Android discards a clear() that races with keystrokes, so the field's text
 * may still start with codes that were already submitted.
 */
export class KeyboardScanBuffer {
  private fieldText = '';
  private submittedPrefix = '';

  /** The text that was typed since the last submission. */
  get pendingText(): string {
    return this.fieldText.slice(this.submittedPrefix.length);
  }

  recordChange(fieldText: string): void {
    const extendsPrefix =
      fieldText.length > this.submittedPrefix.length && fieldText.startsWith(this.submittedPrefix);
    // Empty text only reports a request to clear. The next keystroke shows whether it took effect.
    if (fieldText !== '' && !extendsPrefix) {
      this.submittedPrefix = '';
    }
    this.fieldText = fieldText;
  }

  /** Returns the code that Enter ended. It is empty for the LF of a CR LF pair. */
  submitText(fieldText: string): string {
    if (fieldText !== this.fieldText) {
      this.recordChange(fieldText);
    }
    const code = this.pendingText.trim();
    this.submittedPrefix = fieldText;
    return code;
  }

  /** Makes the field's whole text pending again, after a submission that was not a scan. */
  revertSubmission(): void {
    this.submittedPrefix = '';
  }
}
