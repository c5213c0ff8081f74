import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useHasLargeText } from '@/context/LargeTextContext';

import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';

export function Footnote({ children }: { children: string }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row align="flex-start" gap="sm">
      {!hasLargeText && <Icon icon={Info} size={16} />}
      <AppText color="onSurfaceVariant" variant="caption">
        {children}
      </AppText>
    </Row>
  );
}
