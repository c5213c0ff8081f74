import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ProBadge } from '@/components/atoms/ProBadge';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useShowDialog } from '@/components/organisms/Dialog';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import { requestCalendarAccess } from '@/store/calendar/requestCalendarAccess';
import { selectIsPro, selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/slices/settings';

import { CalendarNotice } from './CalendarNotice';

const GLYPH = { color: 'violet', icon: CalendarPlus } as const;

const SYNC_WARNING =
  'Your phone’s calendar may sync to an account, like Google or iCloud. Anyone who can see that calendar can see this event. Your notes are never added.';

interface Props {
  onChange: (value: boolean) => void;
  value: boolean;
}

export function CalendarRow({ onChange, value }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const save = useSave();
  const showDialog = useShowDialog();
  const isPro = useAppSelector(selectIsPro);
  const { calendarNoticeAccepted, showDetails } =
    useAppSelector(selectSettings);
  const [wasRefused, setWasRefused] = useState(false);

  /** Resolves to the chosen show-details setting, or to null when cancelled. */
  function showFirstUseNotice(): Promise<boolean | null> {
    return showDialog({
      actions: showDetails
        ? [{ label: 'Add with title and place', value: true }]
        : [
            { label: 'Add as “Appointment”', value: false },
            { label: 'Show title and place', value: true, variant: 'tonal' },
          ],
      glyph: GLYPH,
      message: showDetails
        ? SYNC_WARNING
        : `${SYNC_WARNING}\n\nIf you show the title and place, reminders and widgets will show them too.`,
      title: 'Others may see your calendar',
    });
  }

  async function turnOn(): Promise<void> {
    if (!isPro) {
      navigation.navigate('Paywall');
      return;
    }
    const choice = calendarNoticeAccepted
      ? showDetails
      : await showFirstUseNotice();
    if (choice === null) {
      return;
    }
    const isGranted = await dispatch(requestCalendarAccess());
    setWasRefused(!isGranted);
    if (isGranted) {
      onChange(true);
      await save([
        updateSettings({ calendarNoticeAccepted: true, showDetails: choice }),
      ]);
    }
  }

  const isLocked = !isPro && !value;
  const visibleText = showDetails
    ? 'Shows the title and place'
    : 'Shows as “Appointment”';
  return (
    <View>
      <SwitchRow
        accessory={isLocked && <ProBadge />}
        accessoryLabel={isLocked ? 'Pro' : undefined}
        caption={value ? visibleText : undefined}
        glyph={GLYPH}
        onChange={(isOn) => (isOn ? turnOn() : onChange(false))}
        title="Add to Calendar"
        value={value}
      />
      <CalendarNotice isAccessNeeded={value || wasRefused} />
    </View>
  );
}
