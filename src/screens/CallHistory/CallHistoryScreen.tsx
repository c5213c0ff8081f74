import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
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
        <EmptyState
          action={{
            label: 'Go Pro',
            onPress: () => navigation.navigate('Paywall'),
          }}
          color="violet"
          icon={Lock}
          message="All your calls are still saved on this phone."
          title="Call history is part of Pro"
        />
      )}
    </StackScreen>
  );
}
