import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useAppSelector } from '@/hooks/store';

import type { CheckoutStatus } from './useCheckout';

type NoticeProps = ComponentProps<typeof Notice>;

export const UNAVAILABLE_NOTICE: NoticeProps = {
  color: 'error',
  message: 'Check your connection. Your records work without it.',
  title: 'Store unavailable, try later',
};

/** The store also rejects a restore when the user cancels its sign-in. */
export const RESTORE_FAILED_NOTICE: NoticeProps = {
  ...UNAVAILABLE_NOTICE,
  message:
    'To restore, be online and sign in to the store. Your plan has not changed.',
};

const PENDING_NOTICE: NoticeProps = {
  icon: Clock,
  message:
    'The store is waiting for payment or approval. Your plan starts when that is done. You can close this screen.',
  title: 'Purchase pending',
};

const STATUS_NOTICES: Partial<Record<CheckoutStatus, NoticeProps>> = {
  cancelled: {
    color: 'accent',
    icon: Info,
    message: 'You were not charged.',
    title: 'Purchase cancelled',
  },
  nothingToRestore: {
    color: 'accent',
    icon: Info,
    message:
      'This store account has no active Pro plan. If you used another account, sign in to that one.',
    title: 'Nothing to restore',
  },
  restored: {
    color: 'success',
    icon: CircleCheck,
    title: 'Your plan is up to date',
  },
  restoreFailed: RESTORE_FAILED_NOTICE,
  unavailable: UNAVAILABLE_NOTICE,
};

export function CheckoutNotice({
  status,
}: {
  status: CheckoutStatus;
}): ReactNode {
  const isPending = useAppSelector(
    (state) => state.billing.pendingProductId !== null,
  );
  const notice =
    STATUS_NOTICES[status] ?? (isPending ? PENDING_NOTICE : undefined);

  return notice && <Notice {...notice} />;
}
