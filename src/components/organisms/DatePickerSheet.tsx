import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/assets/theme/layout';
import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';
import { formatLongDate } from '@/domain/format/dates';
import {
  getDateParts,
  getMonth,
  type LocalDate,
} from '@/domain/time/localDate';

import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';

interface Props {
  maxDate?: LocalDate;
  onClose: () => void;
  onSelect: (date: LocalDate) => void;
  selectedDate: LocalDate | null;
  title: string;
  today: LocalDate;
}

export function DatePickerSheet({
  maxDate,
  onClose,
  onSelect,
  selectedDate,
  title,
  today,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [month, setMonth] = useState(getMonth(selectedDate ?? today));

  function renderDay(date: LocalDate): ReactNode {
    const isSelected = date === selectedDate;
    return (
      <Touchable
        aria-checked={isSelected}
        disabled={maxDate !== undefined && date > maxDate}
        label={formatLongDate(date)}
        onPress={() => {
          onSelect(date);
          onClose();
        }}
        role="radio"
        style={[
          styles.day,
          date === today && { borderColor: colors.accent },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          color={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="bodyStrong"
        >
          {getDateParts(date).day}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet onClose={onClose} title={title}>
      <View style={styles.grid}>
        <MonthGrid
          maxMonth={maxDate && getMonth(maxDate)}
          month={month}
          onMonthChange={setMonth}
          renderDay={renderDay}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADII.control,
    borderWidth: 1.5,
    justifyContent: 'center',
  },
  // Six weeks, so that the arrows stay where they are from month to month.
  grid: { minHeight: 360 },
});
