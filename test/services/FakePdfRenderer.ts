import type {MemoryFiles} from '../../dev/standIns/MemoryFiles';
import type {PdfRenderer} from '../../src/services/PdfRenderer';

/** Records the HTML and writes it after a PDF header. The Playwright tests print real PDFs. */
export class FakePdfRenderer implements PdfRenderer {
  renderedDocuments: {html: string; path: string}[] = [];
  /** While set, `renderPdf` rejects with it. */
  error: Error | null = null;

  private readonly files: MemoryFiles;

  constructor(files: MemoryFiles) {
    this.files = files;
  }

  async renderPdf(html: string, path: string): Promise<void> {
    if (this.error !== null) {
      throw this.error;
    }
    await this.files.writeBlob(path, new Blob(['%PDF-1.7\n', html]));
    this.renderedDocuments.push({html, path});
  }
}
