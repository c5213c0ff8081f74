import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { Row } from '@/components/atoms/Stack';
import { CALL_OUTCOME_GLYPHS, PENDING_TEST_GLYPH } from '@/components/glyphs';
import { CardHeader } from '@/components/molecules/CardHeader';
import { Footnote } from '@/components/molecules/Footnote';
import { isCallDay } from '@/domain/calls/callDays';
import { createNotCalledCall } from '@/domain/calls/createNotCalledCall';
import { formatTime } from '@/domain/format/times';
import {
  CALL_OUTCOME_CAPTIONS,
  CALL_OUTCOME_LABELS,
  type ColorCall,
} from '@/domain/records/call';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useOpenContact } from '@/hooks/useOpenContact';
import { useSave } from '@/hooks/useSave';
import { useOpenCallSheet } from '@/screens/CallSheet/useOpenCallSheet';
import { selectCall, selectClock, selectProfile } from '@/store/selectors';
import { deleteCall, saveCall } from '@/store/slices/calls';

import { useOpenPendingTestSheet } from './PendingTestSheet';
import { WeekStrip } from './WeekStrip';

function describeCall(call: ColorCall, uses24HourClock: boolean): string {
  const time =
    call.calledAt && `Called at ${formatTime(call.calledAt, uses24HourClock)}`;
  return [CALL_OUTCOME_CAPTIONS[call.outcome], time, call.note]
    .filter(Boolean)
    .join(' · ');
}

function CallLineButton({ phone }: { phone: string }): ReactNode {
  const { callPhone } = useOpenContact();
  return (
    <Button
      compact
      icon={Phone}
      label="Call line"
      onPress={() => callPhone(phone)}
      variant="tonal"
    />
  );
}

export function CallCard(): ReactNode {
  const save = useSave();
  const openCallSheet = useOpenCallSheet();
  const openPendingTestSheet = useOpenPendingTestSheet();
  const { now, uses24HourClock } = useAppSelector(selectClock);
  const profile = useAppSelector(selectProfile);
  const today = getDate(now);
  const call = useAppSelector((state) => selectCall(state, today));
  const isCallDue = !call && isCallDay(profile.callWeekdaysChanges, today);
  const emptyStatus = isCallDue ? 'Not logged' : 'No call today';

  function logNotCalled(): Promise<boolean> {
    const action = saveCall(createNotCalledCall(today, now));
    return save([action], {
      message: 'Saved',
      undoActions: [deleteCall(today)],
    });
  }

  const logCallButton = (
    <Button
      compact={!isCallDue}
      grow
      label="Log call"
      onPress={() => openCallSheet(today)}
      variant={isCallDue ? 'primary' : 'secondary'}
    />
  );

  return (
    <Card>
      <CardHeader
        accessory={
          !call &&
          profile.testLinePhone && (
            <CallLineButton phone={profile.testLinePhone} />
          )
        }
        glyph={call && CALL_OUTCOME_GLYPHS[call.outcome]}
        overline={['Today’s call', profile.colorAssigned]
          .filter(Boolean)
          .join(' · ')}
        title={call ? CALL_OUTCOME_LABELS[call.outcome] : emptyStatus}
      />
      {call && (
        <AppText color="onSurfaceVariant" numberOfLines={3}>
          {describeCall(call, uses24HourClock)}
        </AppText>
      )}
      {!call && profile.testLineNote !== null && (
        <Footnote>{profile.testLineNote}</Footnote>
      )}
      <Row align="stretch" gap="sm" wrap>
        {isCallDue ? (
          <Button
            caption={CALL_OUTCOME_CAPTIONS.notCalled}
            compact
            grow
            icon={CALL_OUTCOME_GLYPHS.notCalled.icon}
            iconColor="success"
            label={CALL_OUTCOME_LABELS.notCalled}
            onPress={logNotCalled}
            variant="secondary"
          />
        ) : (
          logCallButton
        )}
        <Button
          compact
          grow
          icon={PENDING_TEST_GLYPH.icon}
          iconColor={PENDING_TEST_GLYPH.color}
          label="I have to test"
          onPress={() => openPendingTestSheet(today)}
          variant="secondary"
        />
      </Row>
      {isCallDue && logCallButton}
      <Divider />
      <WeekStrip />
    </Card>
  );
}
