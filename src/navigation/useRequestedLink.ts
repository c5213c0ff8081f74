import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { AppLink } from '@/domain/appLink';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectAreRecordsHidden } from '@/store/lock/selectors';
import { selectIsFirstRun } from '@/store/selectors';
import { setRequestedLink } from '@/store/slices/session';

import type { RootParamList } from './routes';

type Navigation = NavigationContainerRef<RootParamList>;

/** Leaving an editor with `pop` still asks before it discards a draft. */
function openLink(navigation: Navigation, link: AppLink): void {
  switch (link.target) {
    case 'event':
      navigation.navigate('EventEditor', { eventId: link.eventId });
      return;
    case 'log-call':
      navigation.navigate(
        'Tabs',
        { params: { opensCallSheet: true }, screen: 'Today' },
        { pop: true },
      );
      return;
    case 'paywall':
      navigation.navigate('Paywall');
      return;
    case 'progress':
      navigation.navigate('Tabs', { screen: 'Progress' }, { pop: true });
      return;
    case 'timeline':
      navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
      return;
    case 'today':
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }
}

/** Opens the screen that a reminder or widget asked for, once `isReady`. */
export function useRequestedLink(
  navigation: Navigation,
  isReady: boolean,
): void {
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) => state.session.requestedLink);
  const isFirstRun = useAppSelector(selectIsFirstRun);
  // A sheet opened behind the lock would take over Back and be announced.
  const isLocked = useAppSelector(selectAreRecordsHidden);
  useEffect(() => {
    if (isReady && !isLocked && link !== null) {
      dispatch(setRequestedLink(null));
      if (!isFirstRun) {
        openLink(navigation, link);
      }
    }
  }, [dispatch, isFirstRun, isLocked, isReady, link, navigation]);
}
