import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';

import { ChipGroup } from '@/components/molecules/ChipGroup';
import { FieldPair } from '@/components/molecules/fields/FieldPair';
import { TextField } from '@/components/molecules/fields/TextField';
import { TimeField } from '@/components/molecules/fields/TimeField';
import { Footnote } from '@/components/molecules/Footnote';
import { OfficerFootnote } from '@/components/molecules/OfficerFootnote';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SaveButton } from '@/components/molecules/SaveButton';
import { DateField } from '@/components/organisms/DateField';
import { StackScreen } from '@/components/templates/StackScreen';
import {
  createEventFormValues,
  getRemindedTiming,
} from '@/domain/events/eventForm';
import { createEventParsers } from '@/domain/events/eventParsers';
import { getLaterOccurrences } from '@/domain/events/series';
import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  type EventKind,
  type EventRecord,
  type EventStatus,
} from '@/domain/records/event';
import { getSuggestions, listRecentValues } from '@/domain/search';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { selectClock, selectProfile } from '@/store/selectors';

import { CalendarRow } from './CalendarRow';
import { ReminderRow } from './ReminderRow';
import { RepeatRow } from './RepeatRow';
import { StatusFields } from './StatusFields';
import { useEventActions } from './useEventActions';

interface Props {
  events: readonly EventRecord[];
  initialStatus: EventStatus | undefined;
  onBack: () => void;
  original: EventRecord | undefined;
}

export function EventEditor({
  events,
  initialStatus,
  onBack,
  original,
}: Props): ReactNode {
  const clock = useAppSelector(selectClock);
  const { endDate } = useAppSelector(selectProfile);
  const form = useParsedForm(
    createEventFormValues(original, clock.uses24HourClock, initialStatus),
    createEventParsers(clock, endDate),
  );
  const { getFieldProps, setValue, values } = form;
  const { kind } = values;
  const laterOccurrences = useMemo(
    () => (original ? getLaterOccurrences(events, original) : []),
    [events, original],
  );
  const { deleteEvent, saveEvent } = useEventActions(
    form,
    original,
    laterOccurrences,
  );
  const recentValues = useMemo(() => {
    const eventsOfKind = events.filter((event) => event.kind === kind);
    return {
      locations: listRecentValues(eventsOfKind.map(({ location }) => location)),
      titles: listRecentValues(eventsOfKind.map(({ title }) => title)).filter(
        (title) => title !== EVENT_KIND_LABELS[kind],
      ),
    };
  }, [events, kind]);

  function changeKind(newKind: EventKind): void {
    if (values.title === EVENT_KIND_LABELS[kind]) {
      setValue('title', EVENT_KIND_LABELS[newKind]);
    }
    setValue('kind', newKind);
  }

  const statusFields = <StatusFields form={form} />;
  return (
    <StackScreen
      footer={<SaveButton onSave={saveEvent} result={form.result} />}
      onBack={onBack}
      onDelete={original && (() => deleteEvent(original))}
      title={original ? 'Edit event' : 'New event'}
    >
      {initialStatus && statusFields}
      <ChipGroup
        getOptionLabel={(option) => EVENT_KIND_LABELS[option]}
        label="What is it?"
        onChange={changeKind}
        options={EVENT_KINDS}
        value={kind}
      />
      <TextField
        {...getFieldProps('title', 'date')}
        label="Title"
        placeholder={EVENT_KIND_LABELS[kind]}
        suggestions={getSuggestions(recentValues.titles, values.title)}
      />
      <FieldPair>
        <DateField
          {...getFieldProps('date', 'time')}
          label="Date"
          today={getDate(clock.now)}
        />
        <TimeField
          {...getFieldProps('time', 'location')}
          label="Time"
          uses24HourClock={clock.uses24HourClock}
        />
      </FieldPair>
      {original && original.timeZone !== clock.timeZone && (
        <Footnote>
          {`You entered this time in the ${original.timeZone.replaceAll('_', ' ')} time zone. Reminders use the time where your phone is now.`}
        </Footnote>
      )}
      <TextField
        {...getFieldProps('location')}
        autoCapitalize="words"
        icon={MapPin}
        label="Location"
        suggestions={getSuggestions(recentValues.locations, values.location)}
      />
      <RowGroup>
        <RepeatRow
          form={form}
          laterOccurrences={laterOccurrences}
          original={original}
        />
        <ReminderRow
          event={getRemindedTiming(values, original, clock)}
          onChange={(isOn) => setValue('remind', isOn)}
          value={values.remind}
        />
        <CalendarRow
          onChange={(isOn) => setValue('addToCalendar', isOn)}
          value={values.addToCalendar}
        />
      </RowGroup>
      {!initialStatus && statusFields}
      <TextField
        {...getFieldProps('notes')}
        label="Notes"
        multiline
        placeholder="What to bring, who you saw"
      />
      <OfficerFootnote />
    </StackScreen>
  );
}
