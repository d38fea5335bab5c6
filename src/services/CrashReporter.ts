/** Unhandled errors are reported without a call. */
export interface CrashReporter {
  /** Reports a handled error. Neither its message nor `tags` may contain client data or a token. */
  captureError(error: unknown, tags?: Record<string, string>): void;
}
