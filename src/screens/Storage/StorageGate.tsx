import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/organisms/OverlayHost';
import { ScreenNoticeContext } from '@/context/ScreenNoticeContext';
import { useAppSelector } from '@/hooks/store';

import { LoadingScreen } from './LoadingScreen';
import { NewerVersionScreen } from './NewerVersionScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { WriteErrorNotice } from './WriteErrorNotice';

const WRITE_ERROR_NOTICES = {
  rowTooLarge: <WriteErrorNotice error="rowTooLarge" />,
  writeFailed: <WriteErrorNotice error="writeFailed" />,
};

/** Renders `children` only when every record has loaded. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { loadState, writeError } = useAppSelector((state) => state.storage);
  switch (loadState.status) {
    case 'loaded':
      return (
        <ScreenNoticeContext
          value={writeError && WRITE_ERROR_NOTICES[writeError]}
        >
          {children}
        </ScreenNoticeContext>
      );
    case 'loading':
      return <LoadingScreen />;
    case 'newerVersion':
      return <NewerVersionScreen />;
    case 'unreadable':
      return (
        <OverlayHost>
          <RecoveryScreen rowNames={loadState.rowNames} />
        </OverlayHost>
      );
  }
}
