import type { ReactNode } from 'react';

import type { EventRecord } from '@/domain/records/event';

export const ReminderRow: (props: {
  event: Pick<EventRecord, 'frequency' | 'kind' | 'startsAt' | 'status'> | null;
  onChange: (value: boolean) => void;
  value: boolean;
}) => ReactNode = () => null;
