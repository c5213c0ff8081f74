import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';

/** The content of a Pro screen that is open when the plan expires. */
export function ProLockedState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      action={{
        label: 'Go Pro',
        onPress: () => navigation.navigate('Paywall'),
      }}
      color="violet"
      icon={Lock}
      message="All your records are still saved on this phone."
      title={title}
    />
  );
}
