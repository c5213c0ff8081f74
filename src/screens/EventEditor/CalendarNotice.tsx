import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/assets/theme/layout';
import { Notice } from '@/components/molecules/Notice';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { requestCalendarAccess } from '@/store/calendar/requestCalendarAccess';

const OUT_OF_DATE_TITLE = 'Your calendar is out of date';

const ACCESS_OFF = {
  message: 'Daykeep needs full calendar access to add and update events.',
  title: 'Calendar access is off',
};

const CAUSES = {
  denied: ACCESS_OFF,
  granted: {
    message: 'The calendar did not take a change. Daykeep will keep trying.',
    title: OUT_OF_DATE_TITLE,
  },
  noCalendar: {
    message: 'Open your phone’s calendar app and add a calendar or account.',
    title: 'No calendar to add to',
  },
  notAsked: ACCESS_OFF,
};

/** Says why the calendar cannot be written, if items are stale or `isAccessNeeded`. */
export function CalendarNotice({
  isAccessNeeded,
}: {
  isAccessNeeded: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { linkOpener } = useServices();
  const status = useAppSelector((state) => state.calendarStatus);
  const access = status.access ?? 'granted';
  if (!status.isOutOfDate && (access === 'granted' || !isAccessNeeded)) {
    return null;
  }

  const { message, title } = CAUSES[access];
  const actions = {
    denied: { label: 'Open settings', onPress: linkOpener.openSettings },
    granted: undefined,
    noCalendar: undefined,
    notAsked: {
      label: 'Allow access',
      onPress: () => dispatch(requestCalendarAccess()),
    },
  };
  return (
    <View style={{ paddingBottom: SPACING.md }}>
      <Notice
        action={actions[access]}
        color={status.isOutOfDate ? 'error' : 'warning'}
        icon={CalendarOff}
        message={
          status.isOutOfDate
            ? `${message} For now, go by the dates in Daykeep.`
            : message
        }
        title={status.isOutOfDate ? OUT_OF_DATE_TITLE : title}
      />
    </View>
  );
}
