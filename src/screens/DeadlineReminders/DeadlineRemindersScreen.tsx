import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Footnote } from '@/components/molecules/Footnote';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { StackScreen } from '@/components/templates/StackScreen';
import {
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '@/domain/records/settings';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';

import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';
import { TimeSettingRow } from '../Reminders/TimeSettingRow';
import { useSaveReminderSettings } from '../Reminders/useSaveReminderSettings';

const OFFSET_LABELS: Record<ReminderOffset, string> = {
  '1d': '1 day before',
  '3d': '3 days before',
  '7d': '7 days before',
  atTime: 'At the start time',
  morning: 'That morning',
};

export function DeadlineRemindersScreen({
  navigation,
}: RootScreenProps<'DeadlineReminders'>): ReactNode {
  const saveSettings = useSaveReminderSettings();
  const offsets = useAppSelector((state) => state.settings.offsets);

  function changeOffset(changed: ReminderOffset, isOn: boolean): Promise<void> {
    const nextOffsets = REMINDER_OFFSETS.filter((offset) =>
      offset === changed ? isOn : offsets.includes(offset),
    );
    return saveSettings({ offsets: nextOffsets }, isOn);
  }

  return (
    <StackScreen onBack={() => navigation.goBack()} title="Deadline reminders">
      {offsets.length > 0 && <ReminderProblemNotice />}
      <RowGroup>
        {REMINDER_OFFSETS.map((offset) => (
          <SwitchRow
            key={offset}
            onChange={(isOn) => changeOffset(offset, isOn)}
            title={OFFSET_LABELS[offset]}
            value={offsets.includes(offset)}
          />
        ))}
      </RowGroup>
      {offsets.every((offset) => offset === 'atTime') && (
        <Notice
          icon={BellOff}
          message="Turn on at least one reminder before the start time."
          title="Nothing will remind you ahead of time"
        />
      )}
      <RowGroup>
        <TimeSettingRow
          hint="An event that starts before this time gets no morning reminder."
          name="morningTime"
          title="Morning time"
        />
      </RowGroup>
      <Footnote>
        These apply to each event with “Remind me” on. Weekly events skip the
        7-day and 3-day reminders, except court dates.
      </Footnote>
    </StackScreen>
  );
}
