import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RADII, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { GradientView } from '@/components/atoms/GradientView';
import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { Touchable } from '@/components/atoms/Touchable';
import { CALL_OUTCOME_GLYPHS, EVENT_KIND_GLYPHS } from '@/components/glyphs';
import { formatCountdown, formatDateTime } from '@/domain/format/times';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { selectClock, selectNextDeadline } from '@/store/selectors';

import { useOpenPendingTestSheet } from './PendingTestSheet';

export function NextDeadlineCard(): ReactNode {
  const navigation = useNavigation();
  const openPendingTestSheet = useOpenPendingTestSheet();
  const clock = useAppSelector(selectClock);
  const deadline = useAppSelector(selectNextDeadline);
  if (deadline === null) {
    return null;
  }
  const isEvent = deadline.type === 'event';
  const countdown = formatCountdown(deadline.dueAt, clock);
  const dueAt = formatDateTime(
    deadline.dueAt,
    getDate(clock.now),
    clock.uses24HourClock,
  );
  const title = isEvent ? deadline.event.title : 'Test';
  const { icon } = isEvent
    ? EVENT_KIND_GLYPHS[deadline.event.kind]
    : CALL_OUTCOME_GLYPHS.tested;
  return (
    <Touchable
      label={`Next deadline, ${countdown}, ${title}, ${dueAt}`}
      onPress={() =>
        isEvent
          ? navigation.navigate('EventEditor', { eventId: deadline.event.id })
          : openPendingTestSheet(deadline.pendingTest.callDate)
      }
    >
      <GradientView
        style={{
          borderRadius: RADII.card,
          gap: SPACING.xs,
          padding: SPACING.lg,
        }}
      >
        <Row spread>
          <AppText color="onPrimary" variant="overline">
            Next deadline
          </AppText>
          <Icon color="onPrimary" icon={icon} />
        </Row>
        <AppText color="onPrimary" variant="headline">
          {countdown}
        </AppText>
        <AppText color="onPrimary" variant="bodyStrong">
          {`${title} · ${dueAt}`}
        </AppText>
      </GradientView>
    </Touchable>
  );
}
