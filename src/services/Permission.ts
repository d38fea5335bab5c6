/**
 * `undetermined`: a request may show the system prompt. `denied`: the user refused, so offer the
 * system settings. Android cannot report a refusal without a request, so `getStatus` can return
 * `undetermined` after one.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it. Never resolves with `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
}
