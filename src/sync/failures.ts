import {RequestError, type RequestErrorCode} from '../api/RequestError';
import type {CrashReporter} from '../services/CrashReporter';

/** `device_error` is any other failure on the device, such as an I/O error or a missing file. */
export type FailureReason = RequestErrorCode | 'storage_full' | 'device_error';

/** An item that the last sync could not transfer. */
export type SyncFailure = {
  kind: 'client' | 'quotation' | 'pdf' | 'image' | 'branding' | 'attachment';
  /** Unique within `kind`. For a client, quotation or PDF, the record's id. */
  id: string;
  /** The client's, product's or company's name, the quotation's number or the document's title. */
  name: string;
  /** For an image, its position in the product's gallery, from 1. */
  photoNumber?: number;
  reason: FailureReason;
  /** The server refused the record's content, so the user has to open it. */
  isRefused?: boolean;
};

// The messages of SQLite, Android and iOS.
const STORAGE_FULL_PATTERN = /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space/i;
const SQLITE_CODE_PATTERN = /\bSQLITE_[A-Z_]+/;

/** After one of these, every further request would fail in the same way. */
const CONNECTION_REASONS: FailureReason[] = [
  'network',
  'timeout',
  'invalid_response',
  'unauthorized',
  'rate_limited',
  'cancelled',
];

/** These can pass without any action by the user. */
const TEMPORARY_REASONS: FailureReason[] = [
  'network',
  'timeout',
  'invalid_response',
  'rate_limited',
  'internal_error',
  'size_mismatch',
];

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof RequestError) {
    return error.code;
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'device_error';
}

export function isConnectionFailure(reason: FailureReason): boolean {
  return CONNECTION_REASONS.includes(reason);
}

export function isTemporaryFailure(reason: FailureReason): boolean {
  return TEMPORARY_REASONS.includes(reason);
}

/**
 * Reports the type, reason and stack frames of `error`. Its message and properties are left out,
 * because a parser or a server can quote client data in them. Connection failures are routine
 * for a device in the field and are not reported.
 */
export function reportFailure(
  crashReporter: CrashReporter,
  operation: string,
  error: unknown,
): void {
  const reason = getFailureReason(error);
  if (isConnectionFailure(reason)) {
    return;
  }
  const report = new Error(`operation=${operation} failed with reason=${reason}`);
  if (error instanceof Error) {
    report.name = SQLITE_CODE_PATTERN.exec(error.message)?.[0] ?? error.name;
    const frames = (error.stack ?? '').replace(error.message, '').match(/^\s+at .*$/gm) ?? [];
    report.stack = [String(report), ...frames].join('\n');
  }
  crashReporter.captureError(report, {operation, reason});
}
