import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/molecules/fields/TextField';
import { TimeField } from '@/components/molecules/fields/TimeField';
import { Footnote } from '@/components/molecules/Footnote';
import { SaveButton } from '@/components/molecules/SaveButton';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useOpenOverlay } from '@/context/OverlayContext';
import {
  createPendingTestFormValues,
  createPendingTestParsers,
  type PendingTestDraft,
} from '@/domain/calls/pendingTestForm';
import { formatRelativeDate } from '@/domain/format/dates';
import { CALL_OUTCOME_LABELS } from '@/domain/records/call';
import { addDays, type LocalDate } from '@/domain/time/localDate';
import { createDateTime, getDate } from '@/domain/time/localDateTime';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSheetForm } from '@/hooks/useSheetForm';
import { requestNotificationPermission } from '@/store/reminders/permission';
import { selectCall, selectClock, selectPendingTest } from '@/store/selectors';
import { savePendingTest } from '@/store/slices/calls';

interface Props {
  callDate: LocalDate;
  onClose: () => void;
}

function PendingTestSheet({ callDate, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const clock = useAppSelector(selectClock);
  const { now, uses24HourClock } = clock;
  const call = useAppSelector((state) => selectCall(state, callDate));
  const pendingTest = useAppSelector((state) =>
    selectPendingTest(state, callDate),
  );
  const lastDueTime = useAppSelector((state) => state.calls.lastDueTime);
  const today = getDate(now);
  // Fixed at opening, so that midnight does not move the chosen date.
  const [dueDates] = useState([today, addDays(today, 1)]);

  const form = useParsedForm(
    createPendingTestFormValues({ call, lastDueTime, pendingTest }, clock),
    createPendingTestParsers(clock),
  );
  const { requestClose, saveForm } = useSheetForm(form, onClose);

  async function saveTest({ dueTime, note }: PendingTestDraft): Promise<void> {
    const dueAt = createDateTime(form.values.dueDate, dueTime);
    const createdAt = pendingTest?.createdAt ?? now;
    await saveForm([savePendingTest({ callDate, createdAt, dueAt, note })]);
    await dispatch(requestNotificationPermission());
  }

  return (
    <Sheet
      footer={<SaveButton onSave={saveTest} result={form.result} />}
      onClose={requestClose}
      subtitle="When is it due?"
      title="I have to test"
    >
      <SegmentedControl
        {...form.getFieldProps('dueDate')}
        label="Due date"
        options={dueDates.map((date) => ({
          label: formatRelativeDate(date, today),
          value: date,
        }))}
      />
      <TimeField
        {...form.getFieldProps('dueTime', 'note')}
        hint="The time that the test site closes."
        label="Test by"
        uses24HourClock={uses24HourClock}
      />
      <TextField
        {...form.getFieldProps('note')}
        label="Note"
        multiline
        placeholder="Where to go, what to bring"
      />
      {call && (
        <Footnote>{`This replaces “${CALL_OUTCOME_LABELS[call.outcome]}” for this call.`}</Footnote>
      )}
    </Sheet>
  );
}

export function useOpenPendingTestSheet(): (callDate: LocalDate) => void {
  const openOverlay = useOpenOverlay();
  return (callDate) =>
    openOverlay((close) => (
      <PendingTestSheet callDate={callDate} onClose={close} />
    ));
}
