import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState } from 'react';

import { PAPER_COLOR } from '@/assets/theme/paper';
import { useShowDialog } from '@/components/organisms/Dialog';
import type { SummaryOptions } from '@/domain/summary/entries';
import { useAppDispatch } from '@/hooks/store';
import { exportSummary, type ExportFailure } from '@/store/pdf/exportSummary';

const FAILURE_MESSAGES: Record<
  ExportFailure,
  { message: string; title: string }
> = {
  pageCountMismatch: {
    message: 'Choose fewer dates, or leave out your notes.',
    title: 'The pages did not fit',
  },
  renderError: {
    message: 'Try again, or choose fewer dates.',
    title: 'The PDF was not made',
  },
  shareError: {
    message: 'Nothing was shared. Tap Create PDF to try again.',
    title: 'Sharing did not open',
  },
};

interface ExportState {
  isBusy: boolean;
  startExport: (options: SummaryOptions) => Promise<void>;
}

/** Unmounting aborts the export, so no share sheet opens over another screen. */
export function useExport(): ExportState {
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const [isBusy, setIsBusy] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(options: SummaryOptions): Promise<void> {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsBusy(true);
    const failure = await dispatch(
      exportSummary({ ...options, paperColor: PAPER_COLOR, signal }),
    );
    setIsBusy(false);
    controllerRef.current = null;
    if (failure !== null) {
      await showDialog({
        ...FAILURE_MESSAGES[failure],
        actions: [],
        cancelLabel: 'Close',
        glyph: { color: 'error', icon: TriangleAlert },
      });
    }
  }

  return { isBusy, startExport };
}
