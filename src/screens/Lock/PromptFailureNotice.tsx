import type { ReactNode } from 'react';

import { Notice } from '@/components/molecules/Notice';

const NOTICES = {
  failed: {
    message: 'Try again with your face, fingerprint or phone passcode.',
    title: 'That did not work',
  },
  lockedOut: {
    message:
      'Wait a moment and try again. Or lock your phone and open it with your passcode first.',
    title: 'Too many tries',
  },
};

export function PromptFailureNotice({
  failure,
}: {
  failure: keyof typeof NOTICES;
}): ReactNode {
  return <Notice color="error" {...NOTICES[failure]} />;
}
