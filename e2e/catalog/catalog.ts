import { FIRST_RUN_SEQUENCES } from './firstRun';
import { GATE_SEQUENCES } from './gates';
import { PAYWALL_SEQUENCES } from './paywall';
import { PROGRESS_SEQUENCES } from './progress';
import { RECORD_SEQUENCES } from './records';
import { SETTINGS_SEQUENCES } from './settings';
import { TODAY_SEQUENCES } from './today';

/** Every screen and state. The screenshots and the accessibility tests use it. */
export const CATALOG = [
  ...TODAY_SEQUENCES,
  ...SETTINGS_SEQUENCES,
  ...RECORD_SEQUENCES,
  ...PROGRESS_SEQUENCES,
  ...FIRST_RUN_SEQUENCES,
  ...PAYWALL_SEQUENCES,
  ...GATE_SEQUENCES,
];
