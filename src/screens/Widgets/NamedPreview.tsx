import type { ReactNode } from 'react';

import { Stack } from '@/components/atoms/Stack';

import { WidgetText } from './WidgetText';

interface Props {
  children: ReactNode;
  grow?: boolean;
  /** The widget's name in the phone's picker. */
  name: string;
}

/** A screen reader reads the preview and its name as one item. */
export function NamedPreview({ children, grow, name }: Props): ReactNode {
  return (
    <Stack accessible gap="sm" grow={grow}>
      {children}
      <WidgetText align="center" color="onSurfaceVariant" variant="caption">
        {name}
      </WidgetText>
    </Stack>
  );
}
