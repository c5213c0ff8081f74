import type { ReactNode } from 'react';

import { ALL_CLEAR_LABEL } from '@/domain/reminders/reminder';

import {
  Action,
  Checkbox,
  Group,
  Select,
  type ControlsProps,
} from './controls';

export function ReminderControls({
  services: { lifecycle, notifier },
}: ControlsProps): ReactNode {
  const pending = notifier.getPending();

  /** The user changes a system setting and returns to the app. */
  function changeSystemSetting(change: Partial<typeof notifier>): void {
    Object.assign(notifier, change);
    lifecycle.setState('inactive');
    lifecycle.setState('active');
  }

  return (
    <Group title="Notifications">
      <Select
        label="Notification permission"
        onChange={(permission) => changeSystemSetting({ permission })}
        options={['granted', 'denied', 'undetermined']}
        value={notifier.permission}
      />
      <Select
        label="Prompt answer"
        onChange={(promptAnswer) => Object.assign(notifier, { promptAnswer })}
        options={['granted', 'denied']}
        value={notifier.promptAnswer}
      />
      <Checkbox
        checked={notifier.allowsExactAlarms}
        label="Exact alarms"
        onChange={(allowsExactAlarms) =>
          changeSystemSetting({ allowsExactAlarms })
        }
      />
      <Checkbox
        checked={notifier.failsToSchedule}
        label="Scheduling fails"
        onChange={(failsToSchedule) =>
          Object.assign(notifier, { failsToSchedule })
        }
      />
      <Action label="Drop all" onClick={notifier.cancelAll} />
      {[...notifier.displayed.values()].map(
        ({ body, hasAllClearAction, id, title }) => (
          <div key={id} style={{ width: '100%' }}>
            <strong>{title}</strong> {body}{' '}
            <Action label="Tap" onClick={() => notifier.press(id)} />{' '}
            {hasAllClearAction && (
              <Action
                label={ALL_CLEAR_LABEL}
                onClick={() => notifier.press(id, 'allClearPressed')}
              />
            )}
          </div>
        ),
      )}
      <details style={{ width: '100%' }}>
        <summary>
          {pending.length} of {notifier.maxPendingCount} pending
        </summary>
        {pending.map(({ fireAt, id, repeat, title }) => (
          <div key={id}>
            <Action label="Deliver" onClick={() => notifier.deliver(id)} />{' '}
            {fireAt.replace('T', ' ')} {title} {repeat && `(${repeat})`}
          </div>
        ))}
      </details>
    </Group>
  );
}
