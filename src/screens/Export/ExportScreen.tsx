import type { ReactNode } from 'react';

import { StackScreen } from '@/components/templates/StackScreen';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { ProLockedState } from '@/screens/Paywall/ProLockedState';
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
      <ProLockedState title="The summary PDF is part of Pro" />
    </StackScreen>
  );
}
