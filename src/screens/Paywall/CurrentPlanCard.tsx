import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { LeadingBadge } from '@/components/atoms/LeadingBadge';
import { Row, Stack } from '@/components/atoms/Stack';
import type { ProductId } from '@/services/Billing';

interface Props {
  onManage: () => unknown;
  productId: ProductId;
}

const PLAN_TEXT: Record<ProductId, { caption: string; title: string }> = {
  annual: {
    caption: 'Renews yearly until you cancel. If it ends, your records stay.',
    title: 'You have the annual plan',
  },
  lifetime: {
    caption:
      'Yours to keep. If you had the annual plan too, cancel it in the store.',
    title: 'You have the lifetime plan',
  },
};

export function CurrentPlanCard({ onManage, productId }: Props): ReactNode {
  const { caption, title } = PLAN_TEXT[productId];
  return (
    <Card borderColor="success">
      <Row align="flex-start">
        <LeadingBadge color="success" icon={BadgeCheck} size={36} />
        <Stack gap="xs" grow>
          <AppText variant="subtitle">{title}</AppText>
          <AppText color="onSurfaceVariant" variant="caption">
            {caption}
          </AppText>
        </Stack>
      </Row>
      <Button
        compact
        icon={ExternalLink}
        label="Manage subscription"
        onPress={onManage}
        variant="tonal"
      />
    </Card>
  );
}
