import type { ReactNode } from 'react';

import { AppText } from '../../atoms/AppText';
import { useAnnouncement } from '../../atoms/useAnnouncement';

interface Props {
  isError: boolean;
  message: string | undefined;
}

export function FieldMessage({ isError, message }: Props): ReactNode {
  useAnnouncement(isError ? message : undefined);
  return (
    message !== undefined && (
      <AppText
        color={isError ? 'error' : 'onSurfaceVariant'}
        role={isError ? 'alert' : undefined}
        variant="caption"
      >
        {message}
      </AppText>
    )
  );
}
