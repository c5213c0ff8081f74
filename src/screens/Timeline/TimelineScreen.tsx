import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { IconButton } from '@/components/atoms/IconButton';
import { Stack } from '@/components/atoms/Stack';
import { FilterChips } from '@/components/molecules/ChipGroup';
import { EmptyState } from '@/components/molecules/EmptyState';
import { TextField } from '@/components/molecules/fields/TextField';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '@/components/molecules/FloatingButton';
import { TabScreen } from '@/components/templates/TabScreen';
import { useOpenOverlay } from '@/context/OverlayContext';
import {
  filterRecords,
  type TimelineFilter,
  type TimelineRecords,
} from '@/domain/timeline/filterRecords';
import { useAppSelector } from '@/hooks/store';
import type { TabScreenProps } from '@/navigation/routes';
import {
  selectEvents,
  selectPayments,
  selectServiceEntries,
} from '@/store/selectors';

import { AddSheet } from './AddSheet';
import { TimelineList } from './TimelineList';

const FILTERS = [
  'all',
  'officerMeeting',
  'courtDate',
  'serviceEntry',
  'payment',
  'treatment',
  'class',
  'reportDeadline',
] as const;

const FILTER_LABELS: Record<TimelineFilter, string> = {
  all: 'All',
  class: 'Classes',
  courtDate: 'Court',
  officerMeeting: 'Check-ins',
  payment: 'Payments',
  reportDeadline: 'Reports',
  serviceEntry: 'Hours',
  treatment: 'Treatment',
};

const EMPTY_STATE_STYLE = {
  flexGrow: 1,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
  paddingHorizontal: SCREEN_GUTTER,
};

function isEmpty({
  events,
  payments,
  serviceEntries,
}: TimelineRecords): boolean {
  return events.length + payments.length + serviceEntries.length === 0;
}

export function TimelineScreen({
  navigation,
}: TabScreenProps<'Timeline'>): ReactNode {
  const openOverlay = useOpenOverlay();
  const events = useAppSelector(selectEvents);
  const payments = useAppSelector(selectPayments);
  const serviceEntries = useAppSelector(selectServiceEntries);
  const [filter, setFilter] = useState<TimelineFilter>('all');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);

  // The chip or keystroke paints first, and the list follows.
  const listFilter = useDeferredValue(filter);
  const query = useDeferredValue(searchText ?? '');
  const records = useMemo(
    () =>
      filterRecords({ events, payments, serviceEntries }, listFilter, query),
    [events, payments, serviceEntries, listFilter, query],
  );
  const hasRecords = !isEmpty({ events, payments, serviceEntries });

  function showAll(): void {
    setFilter('all');
    setSearchText(null);
  }

  const emptyState = hasRecords ? (
    <EmptyState
      action={{ label: 'Show everything', onPress: showAll }}
      icon={SearchX}
      message={
        query === ''
          ? 'You have no entries of this kind yet.'
          : 'No entry here has those words.'
      }
      title="Nothing found"
    />
  ) : (
    <EmptyState
      action={{
        label: 'Add an event',
        onPress: () => navigation.navigate('EventEditor'),
      }}
      icon={CalendarPlus}
      message="Add your next check-in or court date and Daykeep will remind you ahead of time."
      title="Nothing here yet"
    />
  );

  return (
    <TabScreen
      accessory={
        hasRecords && (
          <IconButton
            color="accent"
            icon={searchText === null ? Search : X}
            label={searchText === null ? 'Search' : 'Close search'}
            onPress={() => setSearchText(searchText === null ? '' : null)}
          />
        )
      }
      hasOwnScroll
      title="Timeline"
    >
      {hasRecords && (
        <Stack
          gap="sm"
          style={{
            paddingBottom: SPACING.xs,
            paddingHorizontal: SCREEN_GUTTER,
          }}
        >
          {searchText !== null && (
            <TextField
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              hideLabel
              icon={Search}
              label="Search entries"
              onChange={setSearchText}
              placeholder="Search entries"
              returnKeyType="search"
              value={searchText}
            />
          )}
          <FilterChips
            getOptionLabel={(option) => FILTER_LABELS[option]}
            label="Show"
            onChange={setFilter}
            options={FILTERS}
            value={filter}
          />
        </Stack>
      )}
      {isEmpty(records) ? (
        <ScrollView
          contentContainerStyle={EMPTY_STATE_STYLE}
          keyboardShouldPersistTaps="handled"
        >
          {emptyState}
        </ScrollView>
      ) : (
        <TimelineList
          isSearching={query !== ''}
          records={records}
          resetKey={`${listFilter}/${query}`}
        />
      )}
      <FloatingButton
        label="Add"
        onPress={() => openOverlay((close) => <AddSheet onClose={close} />)}
      />
    </TabScreen>
  );
}
