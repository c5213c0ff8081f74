import Archive from 'lucide-react-native/icons/archive';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useShowDialog } from '@/components/organisms/Dialog';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { formatList } from '@/domain/format/numbers';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { RowName } from '@/store/persistence/rows';
import { loadRecords, quarantineAndLoad } from '@/store/persistence/thunks';

const ROW_DESCRIPTIONS: Record<RowName, { effect?: string; name: string }> = {
  calendarLinks: {
    effect: 'Items already in your phone’s calendar stay as they are.',
    name: 'calendar links',
  },
  calls: {
    effect: 'Reminders for a test that is due will stop.',
    name: 'calls',
  },
  conditions: { name: 'conditions' },
  events: {
    effect:
      'Reminders for those events will stop. Items in your phone’s calendar stay as they are.',
    name: 'events',
  },
  payments: { name: 'payments' },
  profile: {
    effect: 'Call reminders will go back to every day.',
    name: 'profile',
  },
  scheduledNotifications: {
    effect: 'Daykeep will set your reminders again.',
    name: 'reminder list',
  },
  serviceEntries: { name: 'service hours' },
  settings: {
    effect: 'The daily call reminder will be off until you turn it on.',
    name: 'settings',
  },
};

/** `rowNames` is empty when the storage as a whole could not be read. */
export function RecoveryScreen({
  rowNames,
}: {
  rowNames: RowName[];
}): ReactNode {
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const hasRetried = useAppSelector(
    (state) => state.storage.failedLoadCount > 1,
  );
  const descriptions = rowNames.map((rowName) => ROW_DESCRIPTIONS[rowName]);
  const names = formatList(descriptions.map(({ name }) => name));

  async function confirmQuarantine(): Promise<void> {
    const isConfirmed = await showDialog({
      actions: [
        { label: 'Set aside and open', value: true, variant: 'danger' },
      ],
      glyph: { color: 'warning', icon: Archive },
      message: [
        `Daykeep will keep the damaged data on this phone, but your ${names} will no longer show.`,
        ...descriptions.flatMap(({ effect }) => effect ?? []),
        'Your other records will open.',
      ].join(' '),
      title: `Set aside your ${names}?`,
    });
    if (isConfirmed) {
      await dispatch(quarantineAndLoad(rowNames));
    }
  }

  return (
    <ScreenFrame
      footer={
        <>
          <Button label="Try again" onPress={() => dispatch(loadRecords())} />
          {hasRetried && rowNames.length > 0 && (
            <Button
              label="Open my other records"
              onPress={confirmQuarantine}
              variant="text"
            />
          )}
        </>
      }
    >
      <EmptyState
        color="warning"
        icon={FileWarning}
        message={`Daykeep could not read your ${names || 'records'}, and has changed nothing. If this keeps happening, restart your phone. Do not delete the app.`}
        title="Your records did not open"
      />
    </ScreenFrame>
  );
}
