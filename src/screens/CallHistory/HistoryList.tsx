import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { CardSegment } from '@/components/molecules/CardSegment';
import { FilterChips } from '@/components/molecules/ChipGroup';
import { EmptyState } from '@/components/molecules/EmptyState';
import { formatMonth } from '@/domain/format/dates';
import {
  buildHistoryItems,
  type HistoryFilter,
  type HistoryItem,
} from '@/domain/progress/callHistory';
import { CALL_OUTCOME_LABELS } from '@/domain/records/call';
import { useAppSelector } from '@/hooks/store';
import { useOpenCallSheet } from '@/screens/CallSheet/useOpenCallSheet';
import { selectLoggedDates } from '@/store/progress/selectors';
import { selectCallsByDate, selectToday } from '@/store/selectors';

import { HistoryRow } from './HistoryRow';

const FILTERS = ['all', 'tested', 'missed', 'excused', 'notCalled'] as const;
const FILTER_LABELS = { all: 'All', ...CALL_OUTCOME_LABELS };

/** Otherwise a new filter scrolls to a row that both filters share. */
const KEEP_SCROLL_OFFSET = { disabled: true };

export function HistoryList(): ReactNode {
  const openCallSheet = useOpenCallSheet();
  const today = useAppSelector(selectToday);
  const loggedDates = useAppSelector(selectLoggedDates);
  const callsByDate = useAppSelector(selectCallsByDate);
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const items = useMemo(
    () => buildHistoryItems(loggedDates, callsByDate, filter),
    [loggedDates, callsByDate, filter],
  );

  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  function changeFilter(nextFilter: HistoryFilter): void {
    listRef.current?.scrollToOffset({ animated: false, offset: 0 });
    setFilter(nextFilter);
  }

  function renderItem({
    index,
    item,
  }: ListRenderItemInfo<HistoryItem>): ReactElement {
    return item.type === 'day' ? (
      <CardSegment
        isFirst={items[index - 1]?.type !== 'day'}
        isLast={items[index + 1]?.type !== 'day'}
      >
        <HistoryRow date={item.key} />
      </CardSegment>
    ) : (
      <AppText
        color="onSurfaceVariant"
        role="heading"
        style={styles.month}
        variant="overline"
      >
        {formatMonth(item.key)}
      </AppText>
    );
  }

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        action={{ label: 'Log call', onPress: () => openCallSheet(today) }}
        icon={Phone}
        message="Each call you log is listed here."
        title="No calls yet"
      />
    ) : (
      <EmptyState
        action={{ label: 'Show all', onPress: () => setFilter('all') }}
        icon={SearchX}
        message={`No day is marked “${FILTER_LABELS[filter]}”.`}
        title="Nothing here"
      />
    );

  return (
    <>
      {loggedDates.length > 0 && (
        <View style={styles.filters}>
          <FilterChips
            getOptionLabel={(option) => FILTER_LABELS[option]}
            label="Show"
            onChange={changeFilter}
            options={FILTERS}
            value={filter}
          />
        </View>
      )}
      {items.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
          {emptyState}
        </ScrollView>
      ) : (
        <FlashList
          contentContainerStyle={styles.content}
          data={items}
          getItemType={(item) => item.type}
          keyExtractor={(item) => item.key}

          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          ref={listRef}
          renderItem={renderItem}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl, paddingHorizontal: SCREEN_GUTTER },
  empty: { flexGrow: 1 },
  filters: { paddingBottom: SPACING.xs, paddingHorizontal: SCREEN_GUTTER },
  month: { paddingVertical: SPACING.md },
});
