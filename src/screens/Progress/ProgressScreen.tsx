import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAppSelector } from '@/hooks/store';
import type { TabScreenProps } from '@/navigation/routes';
import { selectIsPro } from '@/store/selectors';

import { CalendarView } from './CalendarView';
import { DashboardView } from './DashboardView';
import { FreeView } from './FreeView';
import { PRO_VIEWS, type ProView } from './proViews';

const VIEW_ELEMENTS: Record<ProView, ReactNode> = {
  calendar: <CalendarView />,
  dashboard: <DashboardView />,
};

export function ProgressScreen({
  navigation,
}: TabScreenProps<'Progress'>): ReactNode {
  const isPro = useAppSelector(selectIsPro);
  const [view, setView] = useState<ProView>('dashboard');
  // The segment paints first, and the view follows.
  const shownView = useDeferredValue(view);

  /** A purchase returns to this screen, which then shows `requestedView`. */
  function openPaywall(requestedView: ProView): void {
    setView(requestedView);
    navigation.navigate('Paywall');
  }

  return (
    <TabScreen
      accessory={
        <Button
          compact
          icon={isPro ? Share : Lock}
          iconColor={isPro ? 'accent' : 'violet'}
          label="Export"
          onPress={() =>
            isPro ? navigation.navigate('Export') : openPaywall('dashboard')
          }
          variant="tonal"
        />
      }
      // A purchase or an expiry replaces the content, so the scroll offset resets.
      key={isPro ? 'pro' : 'free'}
      title="Progress"
    >
      {isPro ? (
        <>
          <SegmentedControl
            label="View"
            onChange={setView}
            options={PRO_VIEWS}
            value={view}
          />
          {VIEW_ELEMENTS[shownView]}
        </>
      ) : (
        <FreeView onRequestView={openPaywall} />
      )}
    </TabScreen>
  );
}
