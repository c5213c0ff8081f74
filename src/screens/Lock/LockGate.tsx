import { use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/components/atoms/useAndroidBack';
import { ScreenNoticeContext } from '@/context/ScreenNoticeContext';
import { useAppSelector } from '@/hooks/store';
import { selectAreRecordsHidden } from '@/store/lock/selectors';

import { LoadingScreen } from '../Storage/LoadingScreen';
import { LockScreen } from './LockScreen';
import { PasscodeRemovedNotice } from './PasscodeRemovedNotice';

const PASSCODE_REMOVED_NOTICE = <PasscodeRemovedNotice />;

// With `display: 'none'`, iOS destroys the native views, and on Android every
// list is laid out at zero height and loses its scroll position.
const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none' } as const;

/** The lock screen in front of screens that are still mounted. */
function LockCover(): ReactNode {
  // Back does nothing: before Android 12, exiting would destroy a hidden draft.
  useAndroidBack(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <LockScreen />
    </View>
  );
}

/** Mounts `children` at the first unlock. A later lock hides them and keeps their state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isChecking = useAppSelector(({ lock }) => lock.status === 'checking');
  const isHidden = useAppSelector(selectAreRecordsHidden);
  const isBypassed = useAppSelector(({ lock }) => lock.isBypassNoticeShown);
  const storageNotice = use(ScreenNoticeContext);
  const [hasOpened, setHasOpened] = useState(false);
  if (!isHidden && !hasOpened) {
    setHasOpened(true);
  }

  if (!hasOpened) {
    return isChecking ? <LoadingScreen /> : <LockScreen />;
  }
  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[{ flex: 1 }, isHidden && HIDDEN_STYLE]}
      >
        <ScreenNoticeContext
          value={storageNotice ?? (isBypassed ? PASSCODE_REMOVED_NOTICE : null)}
        >
          {children}
        </ScreenNoticeContext>
      </View>
      {isHidden && <LockCover />}
    </>
  );
}
