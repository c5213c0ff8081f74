import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useAppDispatch } from '@/hooks/store';
import { dismissBypassNotice } from '@/store/slices/lock';

export function PasscodeRemovedNotice(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Notice
      action={{
        label: 'Got it',
        onPress: () => dispatch(dismissBypassNotice()),
      }}
      icon={LockOpen}
      message="This phone has no passcode. Set one to lock Daykeep again."
      title="App lock is paused"
    />
  );
}
