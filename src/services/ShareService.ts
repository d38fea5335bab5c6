export type ShareRequest = {
  /** A `FileService` path. */
  path: string;
  /** The name that the recipient sees, with its extension. Any text is safe here. */
  fileName: string;
  contentType: string;
  /** Text beside the file. WeChat drops it. */
  message?: string;
};

export interface ShareService {
  /** Opens the share sheet. Also resolves when the user cancels; delivery is not observable. */
  shareFile(request: ShareRequest): Promise<void>;
  /** Opens a file in the system's viewer. Used for Office files when `views.OfficeView` is null. */
  openInSystemViewer(request: ShareRequest): Promise<'opened' | 'noViewer'>;
  /** Deletes the copies that were made for other apps. */
  removeCopies(): Promise<void>;
}
