import type { ReactNode } from 'react';

import { StackScreen } from '@/components/templates/StackScreen';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { ProLockedState } from '@/screens/Paywall/ProLockedState';
import { selectIsPro } from '@/store/selectors';

import { HistoryList } from './HistoryList';

export function CallHistoryScreen({
  navigation,
}: RootScreenProps<'CallHistory'>): ReactNode {
  // An annual plan can expire while this screen is open.
  const isPro = useAppSelector(selectIsPro);
  return (
    <StackScreen
      hasOwnScroll={isPro}
      onBack={() => navigation.goBack()}
      title="Call history"
    >
      {isPro ? (
        <HistoryList />
      ) : (
        <ProLockedState title="Call history is part of Pro" />
      )}
    </StackScreen>
  );
}
