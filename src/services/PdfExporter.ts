export interface PdfRequest {
  /** Without the extension. */
  fileName: string;
  html: string;
  /** `#RRGGBB` */
  paperColor: string;
}

export interface PdfFile {
  pageCount: number;
  path: string;
}

export interface PdfExporter {
  /** Prints on US Letter without margins, into the app's cache directory. */
  createPdf: (request: PdfRequest) => Promise<PdfFile>;
  deleteCachedPdfs: () => Promise<void>;
  /** Opens the share sheet. Dismissing it is not an error. */
  sharePdf: (path: string) => Promise<void>;
}
