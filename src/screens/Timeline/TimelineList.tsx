import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { SCREEN_GUTTER } from '@/assets/theme/layout';
import { CardSegment } from '@/components/molecules/CardSegment';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/molecules/FloatingButton';
import {
  buildTimeline,
  type TimelineItem,
} from '@/domain/timeline/buildTimeline';
import type { TimelineRecords } from '@/domain/timeline/filterRecords';
import { useAppSelector } from '@/hooks/store';
import { selectNow } from '@/store/selectors';

import { MonthHeaderRow, UpcomingHeaderRow } from './HeaderRows';
import { RecordRow } from './RecordRow';

const CONTENT_STYLE = {
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
  paddingHorizontal: SCREEN_GUTTER,
};

/** Otherwise a new first row is added above the top edge, out of sight. */
const KEEP_SCROLL_OFFSET = { disabled: true };

function getItemKey(item: TimelineItem): string {
  if ('record' in item) {
    return item.record.id;
  }
  return item.type === 'monthHeader' ? item.month : item.type;
}

function isRecordItem(item: TimelineItem | undefined): boolean {
  return item !== undefined && 'record' in item;
}

interface Props {
  /** A search shows every match, so nothing is folded. */
  isSearching: boolean;
  records: TimelineRecords;
  /** The list returns to its top when this changes. */
  resetKey: string;
}

export const TimelineList = memo(function TimelineList({
  isSearching,
  records,
  resetKey,
}: Props): ReactNode {
  const now = useAppSelector(selectNow);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const items = useMemo(
    () => buildTimeline(records, now, isUnfolded || isSearching),
    [records, now, isUnfolded, isSearching],
  );

  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ animated: false, offset: 0 });
  }, [resetKey]);

  function renderItem({
    index,
    item,
  }: ListRenderItemInfo<TimelineItem>): ReactElement {
    switch (item.type) {
      case 'monthHeader':
        return <MonthHeaderRow header={item} />;
      case 'upcomingHeader':
        return (
          <UpcomingHeaderRow
            foldableCount={isSearching ? 0 : item.foldableCount}
            isUnfolded={isUnfolded}
            onToggle={() => setIsUnfolded(!isUnfolded)}
          />
        );
      default:
        return (
          <CardSegment
            isFirst={!isRecordItem(items[index - 1])}
            isLast={!isRecordItem(items[index + 1])}
          >
            <RecordRow {...item} />
          </CardSegment>
        );
    }
  }

  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      data={items}
      getItemType={(item) => item.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      ref={listRef}
      renderItem={renderItem}
    />
  );
});
