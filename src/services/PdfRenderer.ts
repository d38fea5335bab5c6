export interface PdfRenderer {
  /**
   * Prints `html` on A4 pages into `path`, a `FileService` path. The HTML must embed its images as
   * data URIs and pad its own sides. Concurrent calls run one after another.
   */
  renderPdf(html: string, path: string): Promise<void>;
}
