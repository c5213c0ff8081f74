import type { LocalDate } from '@/domain/time/localDate';

export function useOpenCallSheet(): (date: LocalDate) => void {
  return () => undefined;
}
