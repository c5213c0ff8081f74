import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/molecules/DeleteButton';
import { TextField } from '@/components/molecules/fields/TextField';
import { TimeField } from '@/components/molecules/fields/TimeField';
import { SaveButton } from '@/components/molecules/SaveButton';
import { Sheet } from '@/components/organisms/Sheet';
import {
  createCallFormValues,
  createCallParsers,
} from '@/domain/calls/callForm';
import { formatFullDate, formatLongDate } from '@/domain/format/dates';
import { getDateParts, type LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSheetForm } from '@/hooks/useSheetForm';
import { selectCall, selectClock, selectPendingTest } from '@/store/selectors';
import { deleteCall, saveCall } from '@/store/slices/calls';

import { OutcomePicker } from './OutcomePicker';

interface Props {
  date: LocalDate;
  onClose: () => void;
}

export function CallSheet({ date, onClose }: Props): ReactNode {
  const clock = useAppSelector(selectClock);
  const call = useAppSelector((state) => selectCall(state, date));
  const pendingTest = useAppSelector((state) => selectPendingTest(state, date));
  const { confirmDelete } = useConfirm();
  const form = useParsedForm(
    createCallFormValues({ call, date, pendingTest }, clock),
    createCallParsers(clock.uses24HourClock),
  );
  const { requestClose, saveForm } = useSheetForm(form, onClose);
  const isThisYear = getDateParts(date).year === getDateParts(clock.now).year;

  async function requestDelete(): Promise<void> {
    if (await confirmDelete('call')) {
      await saveForm([deleteCall(date)], 'Deleted');
    }
  }

  return (
    <Sheet
      footer={
        <SaveButton
          onSave={(fields) =>
            saveForm([saveCall({ ...fields, createdAt: clock.now, date })])
          }
          result={form.result}
        />
      }
      onClose={requestClose}
      subtitle={isThisYear ? formatLongDate(date) : formatFullDate(date)}
      title="Log call"
    >
      <OutcomePicker {...form.getFieldProps('outcome')} />
      <TimeField
        {...form.getFieldProps('calledAt', 'note')}
        label="Time of call"
        uses24HourClock={clock.uses24HourClock}
      />
      <TextField
        {...form.getFieldProps('note')}
        label="Note"
        multiline
        placeholder="Confirmation number, who answered"
      />
      {call && <DeleteButton onPress={requestDelete} />}
    </Sheet>
  );
}
