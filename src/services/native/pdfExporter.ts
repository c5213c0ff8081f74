import {
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from 'react-native-fs';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import type { PdfExporter, PdfFile, PdfRequest } from '../PdfExporter';

const RENDER_TIMEOUT_MS = 30_000;

/** iOS has no failure callback, so a failed render would never settle. */
function renderWithTimeout(request: PdfRequest): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms.`)),
      RENDER_TIMEOUT_MS,
    );
    // Both platforms default to US Letter. iOS also defaults to a beige page
    // and 10 pt of padding. With `directory`, Android could not share the file.
    void generatePDF({
      bgColor: request.paperColor,
      fileName: request.fileName,
      html: request.html,
      padding: 0,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function createPdfFile(request: PdfRequest): Promise<PdfFile> {
  const { filePath, numberOfPages } = await renderWithTimeout(request);
  // Android appends random digits to the name, which the recipient would see.
  const path = filePath.replace(/[^/]+$/, `${request.fileName}.pdf`);
  if (path !== filePath) {
    await moveFile(filePath, path);
  }
  // `numberOfPages` is typed as a number, but both platforms return a string.
  return { pageCount: Number(numberOfPages), path };
}

export function createNativePdfExporter(): PdfExporter {
  let lastRender: Promise<unknown> = Promise.resolve();
  return {
    // The library has one web view and one pending promise, so renders queue.
    createPdf: (request) => {
      const render = lastRender.then(() => createPdfFile(request));
      lastRender = Promise.allSettled([render]);
      return render;
    },
    deleteCachedPdfs: async () => {
      const files = await readDir(TemporaryDirectoryPath);
      await Promise.all(
        files
          .filter(({ name }) => name.endsWith('.pdf'))
          .map(({ path }) => unlink(path)),
      );
    },
    sharePdf: async (path) => {
      await Share.open({
        failOnCancel: false,
        type: 'application/pdf',
        url: `file://${path}`,
      });
    },
  };
}
