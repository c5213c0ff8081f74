import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import type { Entitlement } from '@/domain/records/settings';
import { useAppSelector } from '@/hooks/store';
import { selectEntitlement } from '@/store/billing/entitlement';

const CAPTIONS: Record<Entitlement, string> = {
  annual: 'Annual plan',
  lifetime: 'Lifetime plan',
  none: 'See plans or restore a purchase',
};

export function ProRow(): ReactNode {
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  return (
    <ListRow
      caption={CAPTIONS[entitlement]}
      glyph={{ color: 'violet', icon: Sparkles }}
      onPress={() => navigation.navigate('Paywall')}
      title="Daykeep Pro"
    />
  );
}
