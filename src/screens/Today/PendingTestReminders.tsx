import type { ReactNode } from 'react';

import type { PendingTest } from '@/domain/records/call';

export const PendingTestReminders: (props: {
  pendingTest: PendingTest;
}) => ReactNode = () => null;
