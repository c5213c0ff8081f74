import type { PdfExporter } from '../PdfExporter';

export function createNativePdfExporter(): PdfExporter {
  return {};
}
