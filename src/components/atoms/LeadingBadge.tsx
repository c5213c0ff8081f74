import type { ComponentProps, ReactNode } from 'react';

import { useHasLargeText } from '@/context/LargeTextContext';

import { IconBadge } from './IconBadge';

/** The badge before a column of text. With large text, the text gets its width. */
export function LeadingBadge(
  props: ComponentProps<typeof IconBadge>,
): ReactNode {
  return useHasLargeText() ? null : <IconBadge {...props} />;
}
