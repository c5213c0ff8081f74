import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ScreenFrame } from '@/components/templates/ScreenFrame';

export function NewerVersionScreen(): ReactNode {
  return (
    <ScreenFrame>
      <EmptyState
        icon={CircleArrowUp}
        message="A newer Daykeep saved your records. They are safe. Get the update from your app store to open them. Do not delete the app."
        title="Update the app"
      />
    </ScreenFrame>
  );
}
