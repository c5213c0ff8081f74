import {
  CommonActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { use, useEffect } from 'react';

import { HasOverlayContext } from '@/context/OverlayContext';
import type { AppLink } from '@/domain/appLink';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectAreRecordsHidden } from '@/store/lock/selectors';
import { selectIsFirstRun } from '@/store/selectors';
import { setRequestedLink } from '@/store/slices/session';

import type { RootParamList } from './routes';

type Navigation = NavigationContainerRef<RootParamList>;

/** Replaces the screens above the tabs: two open editors could overwrite each other. */
function openEvent(navigation: Navigation, eventId: string): void {
  const state = navigation.getRootState();
  const params = navigation.getCurrentRoute()?.params;
  if (!state || (params && 'eventId' in params && params.eventId === eventId)) {
    return;
  }
  const routes = [
    ...state.routes.slice(0, 1),
    { name: 'EventEditor', params: { eventId } },
  ];
  navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
}

/** An editor that a link closes still asks before it discards a draft. */
function openLink(navigation: Navigation, link: AppLink): void {
  switch (link.target) {
    case 'event':
      openEvent(navigation, link.eventId);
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

/**
 * Opens the screen that a reminder or widget asked for. It waits for the unlock
 * and for any sheet or dialog to close, since both would cover that screen.
 */
export function LinkNavigator({
  navigation,
}: {
  navigation: Navigation;
}): null {
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) => state.session.requestedLink);
  const isFirstRun = useAppSelector(selectIsFirstRun);
  const isLocked = useAppSelector(selectAreRecordsHidden);
  const hasOverlay = use(HasOverlayContext);

  useEffect(() => {
    if (link === null || isLocked) {
      return;
    }
    // The open sheet is usually the call sheet itself, which must not open twice.
    if (isFirstRun || (hasOverlay && link.target === 'log-call')) {
      dispatch(setRequestedLink(null));
    } else if (!hasOverlay) {
      dispatch(setRequestedLink(null));
      openLink(navigation, link);
    }
  }, [dispatch, hasOverlay, isFirstRun, isLocked, link, navigation]);
  return null;
}
