import type {LocalQuotation} from './quotation';

/** The pattern and length that the server accepts for copyRecipientEmail. */
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>]+$/;
const MAX_EMAIL_LENGTH = 320;

export function isRecipientEmail(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

/** Reads the client snapshot and not the client, so that a hidden address is never displayed. */
export function suggestRecipientEmail(quotation: LocalQuotation): string | null {
  const fieldValues = quotation.clientSnapshot?.fields.map(field => field.value.trim()) ?? [];
  return quotation.copyRecipientEmail ?? fieldValues.find(isRecipientEmail) ?? null;
}
