import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { TimeField } from '@/components/molecules/fields/TimeField';
import { ListRow } from '@/components/molecules/ListRow';
import { SaveButton } from '@/components/molecules/SaveButton';
import { Sheet } from '@/components/organisms/Sheet';
import { useOpenOverlay } from '@/context/OverlayContext';
import { formatTime } from '@/domain/format/times';
import { rejectInput } from '@/domain/input/parseResult';
import { parseTime, toTimeInput, type TimeInput } from '@/domain/input/time';
import type { Settings } from '@/domain/records/settings';
import { getSecondReminderTime } from '@/domain/reminders/secondReminderTime';
import type { LocalTime } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSheetForm } from '@/hooks/useSheetForm';
import { selectSettings, selectUses24HourClock } from '@/store/selectors';
import { updateSettings } from '@/store/slices/settings';

interface Props {
  hint: string;
  name: 'dailyReminderTime' | 'morningTime' | 'secondReminderTime';
  title: string;
}

function getTimeSetting(settings: Settings, name: Props['name']): LocalTime {
  return name === 'secondReminderTime'
    ? getSecondReminderTime(settings)
    : settings[name];
}

function TimeSettingSheet({
  hint,
  name,
  onClose,
  title,
}: Props & { onClose: () => void }): ReactNode {
  const time = useAppSelector((state) => getTimeSetting(state.settings, name));
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const { dailyReminderTime } = useAppSelector(selectSettings);
  const form = useParsedForm<{ time: TimeInput }, { time: LocalTime }>(
    { time: toTimeInput(time, uses24HourClock) },
    {
      time: (values) => {
        const result = parseTime(values.time, uses24HourClock);
        const isTooEarly =
          name === 'secondReminderTime' &&
          result.isValid &&
          result.value <= dailyReminderTime;
        return isTooEarly
          ? rejectInput(
              `Choose a time after ${formatTime(dailyReminderTime, uses24HourClock)}, your first reminder.`,
            )
          : result;
      },
    },
  );

  const { requestClose, saveForm } = useSheetForm(form, onClose);

  return (
    <Sheet
      footer={
        <SaveButton
          onSave={(fields) =>
            saveForm([updateSettings({ [name]: fields.time })])
          }
          result={form.result}
        />
      }
      onClose={requestClose}
      title={title}
    >
      <TimeField
        {...form.getFieldProps('time')}
        hint={hint}
        label="Time"
        uses24HourClock={uses24HourClock}
      />
    </Sheet>
  );
}

/** Shows the time setting `name`, and edits it in a sheet. */
export function TimeSettingRow(props: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const time = useAppSelector((state) =>
    getTimeSetting(state.settings, props.name),
  );
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return (
    <ListRow
      caption={formatTime(time, uses24HourClock)}
      glyph={{ color: 'accent', icon: ClockIcon }}
      onPress={() =>
        openOverlay((close) => <TimeSettingSheet {...props} onClose={close} />)
      }
      title={props.title}
    />
  );
}
