import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row, Stack } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Footnote } from '@/components/molecules/Footnote';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { StackScreen } from '@/components/templates/StackScreen';
import { useOpenOverlay } from '@/context/OverlayContext';
import type { Condition } from '@/domain/records/condition';
import { useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import type { RootScreenProps } from '@/navigation/routes';
import { selectConditions } from '@/store/selectors';
import { moveCondition } from '@/store/slices/conditions';

import { ConditionSheet } from './ConditionSheet';

export function ConditionsScreen({
  navigation,
}: RootScreenProps<'Conditions'>): ReactNode {
  const save = useSave();
  const openOverlay = useOpenOverlay();
  const conditions = useAppSelector(selectConditions);
  const hasConditions = conditions.length > 0;

  function openSheet(original?: Condition): void {
    openOverlay((close) => (
      <ConditionSheet onClose={close} original={original} />
    ));
  }

  const addAction = { label: 'Add conditions', onPress: () => openSheet() };
  return (
    <StackScreen
      footer={hasConditions && <Button {...addAction} />}
      onBack={() => navigation.goBack()}
      title="Conditions"
    >
      {hasConditions ? (
        <>
          <RowGroup>
            {conditions.map((condition, index) => (
              <Row gap="xs" key={condition.id} style={{ marginRight: -12 }}>
                <Stack grow>
                  <ListRow
                    caption={condition.tracked ? 'Tracked' : 'Not tracked'}
                    control={null}
                    onPress={() => openSheet(condition)}
                    title={condition.text}
                  />
                </Stack>
                <IconButton
                  disabled={index === 0}
                  icon={ArrowUp}
                  label={`Move up: ${condition.text}`}
                  onPress={() =>
                    save([
                      moveCondition({ id: condition.id, toIndex: index - 1 }),
                    ])
                  }
                  size={20}
                />
                <IconButton
                  disabled={index === conditions.length - 1}
                  icon={ArrowDown}
                  label={`Move down: ${condition.text}`}
                  onPress={() =>
                    save([
                      moveCondition({ id: condition.id, toIndex: index + 1 }),
                    ])
                  }
                  size={20}
                />
              </Row>
            ))}
          </RowGroup>
          <Footnote>
            Tap a condition to change it. Tracked ones show on Progress and in
            your PDF.
          </Footnote>
        </>
      ) : (
        <EmptyState
          action={addAction}
          icon={ListChecks}
          message="Keep the rules from your paperwork here, where you can always check them."
          title="No conditions yet"
        />
      )}
    </StackScreen>
  );
}
