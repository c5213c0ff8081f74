import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { PAYMENT_GLYPH } from '@/components/glyphs';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatDateWithYear } from '@/domain/format/dates';
import { formatAmount, formatCount } from '@/domain/format/numbers';
import type { Condition } from '@/domain/records/condition';
import {
  SUPERVISION_TYPE_LABELS,
  type Profile,
} from '@/domain/records/profile';
import { useAppSelector } from '@/hooks/store';
import { selectConditions, selectProfile } from '@/store/selectors';

function describeProfile({ colorAssigned, endDate, type }: Profile): string {
  const parts = [
    type && SUPERVISION_TYPE_LABELS[type],
    endDate && `Until ${formatDateWithYear(endDate)}`,
    colorAssigned,
  ];
  return parts.filter(Boolean).join(' · ') || 'Term dates, test line and hours';
}

function describeConditions(conditions: readonly Condition[]): string {
  const trackedCount = conditions.filter(({ tracked }) => tracked).length;
  return conditions.length === 0
    ? 'None added'
    : `${formatCount(conditions.length, 'condition')}, ${trackedCount} tracked`;
}

function describeAmountsOwed({ owedCents }: Profile): string {
  const totalCents = Object.values(owedCents).reduce<number>(
    (total, cents) => total + (cents ?? 0),
    0,
  );
  return totalCents === 0
    ? 'None added'
    : `${formatAmount(totalCents)} before payments`;
}

export function ProfileSection(): ReactNode {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const conditions = useAppSelector(selectConditions);
  return (
    <RowGroup>
      <ListRow
        caption={describeProfile(profile)}
        glyph={{ color: 'accent', icon: UserRound }}
        onPress={() => navigation.navigate('ProfileEditor')}
        title="Profile"
      />
      <ListRow
        caption={describeConditions(conditions)}
        glyph={{ color: 'accent', icon: ListChecks }}
        onPress={() => navigation.navigate('Conditions')}
        title="Conditions"
      />
      <ListRow
        caption={describeAmountsOwed(profile)}
        glyph={PAYMENT_GLYPH}
        onPress={() => navigation.navigate('AmountsOwed')}
        title="Amounts owed"
      />
    </RowGroup>
  );
}
