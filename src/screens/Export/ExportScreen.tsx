import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { selectIsPro } from '@/store/selectors';

import { ExportForm } from './ExportForm';

export function ExportScreen({
  navigation,
}: RootScreenProps<'Export'>): ReactNode {
  const isPro = useAppSelector(selectIsPro);
  const frameProps = { onBack: () => navigation.goBack(), title: 'Export' };
  return isPro ? (
    <ExportForm {...frameProps} />
  ) : (
    <StackScreen {...frameProps}>
      <EmptyState
        action={{
          label: 'Go Pro',
          onPress: () => navigation.navigate('Paywall'),
        }}
        color="violet"
        icon={Lock}
        message="All your records are still saved on this phone."
        title="The summary PDF is part of Pro"
      />
    </StackScreen>
  );
}
