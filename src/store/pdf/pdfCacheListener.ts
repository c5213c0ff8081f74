import { watchState, type StartListener } from '../listeners/watchState';

/**
 * Deletes cached PDFs at launch and on Delete all data. They are not deleted
 * after sharing, because the receiving app may read the file later.
 */
export const startPdfCacheListener: StartListener = (store, { pdfExporter }) =>
  watchState(
    store,
    (state) => [state.session.resetCount],
    () => pdfExporter.deleteCachedPdfs(),
  );
