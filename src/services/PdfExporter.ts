export type PdfExporter = object;
