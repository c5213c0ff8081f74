import type { PdfExporter, PdfFile, PdfRequest } from '@/services/PdfExporter';

/** Renders nothing: it counts the HTML's page elements and keeps the HTML. */
export class FakePdfExporter implements PdfExporter {
  /** The HTML of each cached PDF, by path. */
  readonly cachedFiles = new Map<string, string>();
  failsRender = false;
  failsShare = false;
  /** The HTML of the last PDF that was shared. */
  lastHtml: string | null = null;
  onShare: (html: string) => void = () => undefined;
  /** How many of the next renders report one page too many. */
  overflowingRenderCount = 0;
  /** Each render awaits this first. */
  waitForRender: (() => Promise<unknown>) | null = null;

  async createPdf({ fileName, html }: PdfRequest): Promise<PdfFile> {
    await this.waitForRender?.();
    if (this.failsRender) {
      throw new Error('createPdf failed because failsRender is true.');
    }
    let pageCount = html.split('<div class="page">').length - 1;
    if (this.overflowingRenderCount > 0) {
      this.overflowingRenderCount -= 1;
      pageCount += 1;
    }
    const path = `/cache/${fileName}.pdf`;
    this.cachedFiles.set(path, html);
    return { pageCount, path };
  }

  deleteCachedPdfs(): Promise<void> {
    this.cachedFiles.clear();
    return Promise.resolve();
  }

  sharePdf(path: string): Promise<void> {
    const html = this.cachedFiles.get(path);
    if (this.failsShare || html === undefined) {
      return Promise.reject(new Error(`sharePdf failed for path ${path}.`));
    }
    this.lastHtml = html;
    this.onShare(html);
    return Promise.resolve();
  }
}
