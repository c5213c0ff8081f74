import type { ReactNode } from 'react';

import { Footnote } from '@/components/molecules/Footnote';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { ProLockedState } from '@/screens/Paywall/ProLockedState';
import { selectCurrentWidgetEntry } from '@/store/widgets/selectors';

import { ShowDetailsRow } from '../Settings/ShowDetailsRow';
import { HomeScreenPreviews } from './HomeScreenPreviews';
import { LockScreenPreviews } from './LockScreenPreviews';
import { SetupSteps } from './SetupSteps';

export function WidgetsScreen({
  navigation,
}: RootScreenProps<'Widgets'>): ReactNode {
  const content = useAppSelector(selectCurrentWidgetEntry)?.content;
  return (
    <StackScreen onBack={() => navigation.goBack()} title="Widgets">
      {content ? (
        <>
          <RowGroup>
            <ShowDetailsRow />
          </RowGroup>
          <Section title="Lock screen widgets">
            <LockScreenPreviews content={content} />
          </Section>
          <Section title="Home screen widgets">
            <HomeScreenPreviews content={content} />
          </Section>
          <Section title="How to add one">
            <SetupSteps />
          </Section>
          <Footnote>
            Widgets show even when the app lock is on. Open Daykeep at least
            once a month to keep them up to date.
          </Footnote>
        </>
      ) : (
        <ProLockedState title="Widgets are part of Pro" />
      )}
    </StackScreen>
  );
}
