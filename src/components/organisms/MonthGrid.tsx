import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { formatMonth, formatWeekday } from '@/domain/format/dates';
import {
  addMonths,
  ALL_WEEKDAYS,
  getMonth,
  type LocalDate,
  type LocalMonth,
} from '@/domain/time/localDate';

import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row, Stack } from '../atoms/Stack';

type RenderDay = (date: LocalDate) => ReactNode;

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 2,
};

/** The calendar memoizes its days, so a context carries the current renderer. */
const RenderDayContext = createContext<RenderDay>(() => null);

function Day({ date }: { date?: { dateString: LocalDate } }): ReactNode {
  const renderDay = use(RenderDayContext);
  return (
    <View style={{ alignSelf: 'stretch', paddingHorizontal: 2 }}>
      {date && renderDay(date.dateString)}
    </View>
  );
}

function WeekdayHeader(): ReactNode {
  return (
    <View aria-hidden style={{ flexDirection: 'row', paddingBottom: 6 }}>
      {ALL_WEEKDAYS.map((weekday) => (
        <AppText
          align="center"
          color="onSurfaceVariant"
          key={weekday}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ flex: 1 }}
          variant="caption"
        >
          {formatWeekday(weekday).charAt(0)}
        </AppText>
      ))}
    </View>
  );
}

interface Props {
  maxMonth?: LocalMonth;
  month: LocalMonth;
  onMonthChange: (month: LocalMonth) => void;
  renderDay: RenderDay;
}

export function MonthGrid({
  maxMonth,
  month,
  onMonthChange,
  renderDay,
}: Props): ReactNode {
  const firstDate = `${month}-01`;
  const moveMonth = (monthCount: number): void =>
    onMonthChange(getMonth(addMonths(firstDate, monthCount)));
  return (
    <Stack gap="xs">
      <Row spread>
        <IconButton
          color="accent"
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => moveMonth(-1)}
        />
        <AppText align="center" role="heading" variant="subtitle">
          {formatMonth(month)}
        </AppText>
        <IconButton
          color="accent"
          disabled={maxMonth !== undefined && month >= maxMonth}
          icon={ChevronRight}
          label="Next month"
          onPress={() => moveMonth(1)}
        />
      </Row>
      <RenderDayContext value={renderDay}>
        {/* `initialDate` would show the old days under the new title for a frame. */}
        <Calendar
          current={firstDate}
          customHeader={WeekdayHeader}
          dayComponent={Day}
          hideExtraDays
          key={firstDate}
          style={{ paddingLeft: 0, paddingRight: 0 }}
          theme={CALENDAR_THEME}
        />
      </RenderDayContext>
    </Stack>
  );
}
