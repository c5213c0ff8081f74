import { buildSummaryDocument } from '@/domain/summary/buildSummaryDocument';
import type { SummaryOptions } from '@/domain/summary/entries';
import { HEIGHT_TOLERANCES } from '@/domain/summary/layout/metrics';
import { renderSummaryHtml } from '@/domain/summary/layout/renderHtml';

import { selectAreRecordsHidden } from '../lock/selectors';
import { selectClock, selectToday } from '../selectors';
import type { AppThunk } from '../types';
import { selectSummaryRecords } from './selectors';

export type ExportFailure = 'pageCountMismatch' | 'renderError' | 'shareError';

interface ExportRequest extends SummaryOptions {
  paperColor: string;
  /** Once aborted, the share sheet does not open. */
  signal: AbortSignal;
}

/**
 * Renders the summary and opens the share sheet. A PDF whose page count differs
 * from the layout's could have an unmarked page, so it is never shared.
 * Resolves to null unless there is a failure to show.
 */
export function exportSummary({
  paperColor,
  signal,
  ...options
}: ExportRequest): AppThunk<Promise<ExportFailure | null>> {
  return async (_dispatch, getState, { services: { pdfExporter } }) => {
    const state = getState();
    const fileName = `Daykeep-summary-${selectToday(state)}`;
    const summary = buildSummaryDocument({
      ...options,
      clock: selectClock(state),
      records: selectSummaryRecords(state),
    });

    for (const heightTolerance of HEIGHT_TOLERANCES) {
      const { html, pageCount } = renderSummaryHtml(summary, heightTolerance);
      const file = await pdfExporter
        .createPdf({ fileName, html, paperColor })
        .catch(() => null);
      if (getState().session.resetCount !== state.session.resetCount) {
        // Delete all data cleared the cache before this file was written.
        await Promise.allSettled([pdfExporter.deleteCachedPdfs()]);
        return null;
      }
      // The share sheet previews the PDF, and would cover the lock screen.
      if (signal.aborted || selectAreRecordsHidden(getState())) {
        return null;
      }
      if (file === null) {
        return 'renderError';
      }
      if (file.pageCount === pageCount) {
        return pdfExporter.sharePdf(file.path).then(
          () => null,
          () => 'shareError',
        );
      }
    }
    return 'pageCountMismatch';
  };
}
