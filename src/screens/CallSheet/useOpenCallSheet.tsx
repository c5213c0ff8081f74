import { useOpenOverlay } from '@/context/OverlayContext';
import type { LocalDate } from '@/domain/time/localDate';

import { CallSheet } from './CallSheet';

/** The sheet keeps `date` while it is open, also past midnight. */
export function useOpenCallSheet(): (date: LocalDate) => void {
  const openOverlay = useOpenOverlay();
  return (date) =>
    openOverlay((close) => <CallSheet date={date} onClose={close} />);
}
