import type { ReactNode } from 'react';

import { MILLISECONDS_PER_DAY } from '@/domain/time/localDate';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/localDateTime';
import { toLocalDateTime } from '@/domain/time/timeZone';

import {
  Action,
  Checkbox,
  Group,
  Select,
  type ControlsProps,
} from './controls';

const TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
];

const CLOCK_STEPS = [
  ['+1 minute', MILLISECONDS_PER_MINUTE],
  ['+1 hour', 60 * MILLISECONDS_PER_MINUTE],
  ['+1 day', MILLISECONDS_PER_DAY],
] as const;

export function ClockControls({
  services: { clock },
}: ControlsProps): ReactNode {
  const timeZone = clock.getTimeZone();
  return (
    <Group title="Clock">
      <input
        aria-label="Device time"
        onChange={({ target }) => {
          if (target.value !== '') {
            clock.setLocalTime(target.value);
          }
        }}
        type="datetime-local"
        value={toLocalDateTime(clock.getInstant(), timeZone)}
      />
      {CLOCK_STEPS.map(([label, milliseconds]) => (
        <Action
          key={label}
          label={label}
          onClick={() => clock.advance(milliseconds)}
        />
      ))}
      <Select
        label="Zone"
        onChange={(zone) => clock.setTimeZone(zone)}
        options={[...new Set([timeZone, ...TIME_ZONES])]}
        value={timeZone}
      />
      <Checkbox
        checked={clock.uses24HourClock()}
        label="24-hour clock"
        onChange={(checked) => clock.set24HourClock(checked)}
      />
    </Group>
  );
}
