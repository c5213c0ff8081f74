import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { TimeField } from '@/components/molecules/fields/TimeField';
import { ListRow } from '@/components/molecules/ListRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useOpenOverlay } from '@/context/OverlayContext';
import { formatTime } from '@/domain/format/times';
import { parseTime, toTimeInput, type TimeInput } from '@/domain/input/time';
import type { LocalTime } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useSave } from '@/hooks/useSave';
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
  const save = useSave();
  const time = useAppSelector((state) => state.settings[name]);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const { getFieldProps, result } = useParsedForm<
    { time: TimeInput },
    { time: LocalTime }
  >(
    { time: toTimeInput(time, uses24HourClock) },
    { time: (values) => parseTime(values.time, uses24HourClock) },
  );

  async function saveTime(): Promise<void> {
    const actions = result && [updateSettings({ [name]: result.time })];
    if (actions && (await save(actions, { message: 'Saved' }))) {
      onClose();
    }
  }

  return (
    <Sheet
      footer={
        <Button disabled={result === null} label="Save" onPress={saveTime} />
      }
      onClose={onClose}
      title={title}
    >
      <TimeField
        {...getFieldProps('time')}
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
