import { getTimeZone, uses24HourClock } from 'react-native-localize';

import { MILLISECONDS_PER_MINUTE } from '@/domain/time/localDateTime';

import type { ClockService } from '../ClockService';

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    const elapsed = Date.now() % MILLISECONDS_PER_MINUTE;
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, MILLISECONDS_PER_MINUTE - elapsed);
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export function createNativeClockService(): ClockService {
  return {
    getInstant: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    // Hermes caches the zone of Date until restart, so the platform is asked.
    getTimeZone,
    subscribe: subscribeToMinutes,
    uses24HourClock,
  };
}
