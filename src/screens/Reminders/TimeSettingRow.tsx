import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { TimeField } from '@/components/molecules/fields/TimeField';
import { ListRow } from '@/components/molecules/ListRow';
import { SaveButton } from '@/components/molecules/SaveButton';
import { Sheet } from '@/components/organisms/Sheet';
import { useOpenOverlay } from '@/context/OverlayContext';
import { formatTime } from '@/domain/format/times';
import { parseTime, toTimeInput, type TimeInput } from '@/domain/input/time';
import type { LocalTime } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSheetForm } from '@/hooks/useSheetForm';
import { selectUses24HourClock } from '@/store/selectors';
import { updateSettings } from '@/store/slices/settings';

interface Props {
  hint: string;
  name: 'dailyReminderTime' | 'morningTime' | 'secondReminderTime';
  title: string;
}

function TimeSettingSheet({
  hint,
  name,
  onClose,
  title,
}: Props & { onClose: () => void }): ReactNode {
  const time = useAppSelector((state) => state.settings[name]);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const form = useParsedForm<{ time: TimeInput }, { time: LocalTime }>(
    { time: toTimeInput(time, uses24HourClock) },
    { time: (values) => parseTime(values.time, uses24HourClock) },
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
  const time = useAppSelector((state) => state.settings[props.name]);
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
