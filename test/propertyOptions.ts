import fc from 'fast-check';

import { fromEpochDay, toEpochDay } from '@/domain/time/localDate';

/** A fixed seed, so that a failure repeats. */
export const PROPERTY_OPTIONS = { numRuns: 200, seed: 2027 };

export const dateArbitrary = fc
  .integer({ max: toEpochDay('2040-12-31'), min: toEpochDay('2020-01-01') })
  .map(fromEpochDay);
