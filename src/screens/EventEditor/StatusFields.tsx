import type { ReactNode } from 'react';

import { EVENT_STATUS_GLYPHS } from '@/components/glyphs';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { FieldPair } from '@/components/molecules/fields/FieldPair';
import { TimeField } from '@/components/molecules/fields/TimeField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { DateField } from '@/components/organisms/DateField';
import {
  getStartsAt,
  getStatus,
  type EventDraft,
  type EventFormValues,
} from '@/domain/events/eventForm';
import { EVENT_STATUSES, getStatusLabel } from '@/domain/records/event';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import type { Form } from '@/hooks/useParsedForm';
import { selectClock } from '@/store/selectors';

interface Props {
  form: Form<EventFormValues, EventDraft>;
}

export function StatusFields({ form }: Props): ReactNode {
  const clock = useAppSelector(selectClock);
  const { getFieldProps, setValue, values } = form;
  const status = getStatus(values, clock);
  const { asksNewDate } = values.status;
  return (
    <>
      <ChipGroup
        getOptionLabel={(option) => getStatusLabel(option, values.kind)}
        label="Status"
        onChange={(value) =>
          setValue('status', {
            asksNewDate: value === 'rescheduled',
            chosenAt: getStartsAt(values, clock),
            value,
          })
        }
        options={EVENT_STATUSES}
        value={status}
      />
      {asksNewDate && !values.awaitsNewDate && (
        <FieldPair>
          <DateField
            {...getFieldProps('newDate', 'newTime')}
            label="New date"
            today={getDate(clock.now)}
          />
          <TimeField
            {...getFieldProps('newTime')}
            label="New time"
            uses24HourClock={clock.uses24HourClock}
          />
        </FieldPair>
      )}
      {asksNewDate && (
        <RowGroup>
          <SwitchRow
            caption="Daykeep will keep asking for it"
            glyph={EVENT_STATUS_GLYPHS.rescheduled}
            onChange={(isOn) => setValue('awaitsNewDate', isOn)}
            title="No new date yet"
            value={values.awaitsNewDate}
          />
        </RowGroup>
      )}
    </>
  );
}
