import type { ReactNode } from 'react';

import { toLocalDateTime } from '@/domain/time/timeZone';

import {
  Action,
  Checkbox,
  Group,
  Select,
  type ControlsProps,
} from './controls';

const LISTED_ITEM_COUNT = 8;

export function CalendarControls({ services }: ControlsProps): ReactNode {
  const { deviceCalendar, lifecycle } = services;
  const items = [...deviceCalendar.items];

  function changeOutsideApp(applyChange: () => unknown): void {
    lifecycle.setState('background');
    applyChange();
    lifecycle.setState('active');
  }

  return (
    <Group title={`Device calendar (${items.length})`}>
      <Select
        label="Calendar access"
        onChange={(access) =>
          changeOutsideApp(() => {
            deviceCalendar.access = access;
          })
        }
        options={['notAsked', 'granted', 'denied', 'noCalendar']}
        value={deviceCalendar.access}
      />
      <Checkbox
        checked={deviceCalendar.failsCalls}
        label="Calendar calls fail"
        onChange={(checked) => {
          deviceCalendar.failsCalls = checked;
        }}
      />
      {items.slice(0, LISTED_ITEM_COUNT).map(([id, item]) => (
        <p key={id}>
          {toLocalDateTime(item.startInstant, item.timeZone)} {item.title}{' '}
          {item.location}{' '}
          <Action
            label="Remove"
            onClick={() =>
              changeOutsideApp(() => deviceCalendar.items.delete(id))
            }
          />
        </p>
      ))}
    </Group>
  );
}
