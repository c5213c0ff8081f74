import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/assets/theme/layout';
import { Notice } from '@/components/molecules/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import { authenticate, checkPasscode } from '@/store/lock/thunks';
import { dismissBypassNotice } from '@/store/slices/lock';
import { updateSettings } from '@/store/slices/settings';

import { PromptFailureNotice } from '../Lock/PromptFailureNotice';

export function AppLockRow(): ReactNode {
  const dispatch = useAppDispatch();
  const save = useSave();
  const isOn = useAppSelector((state) => state.settings.appLockOn);
  const hasPasscode = useAppSelector((state) => state.lock.hasPasscode);
  const foregroundCount = useAppSelector(
    (state) => state.session.foregroundCount,
  );
  const [failure, setFailure] = useState<'failed' | 'lockedOut' | null>(null);

  // The passcode is set in the system settings, so each return can change it.
  useEffect(() => {
    void dispatch(checkPasscode());
  }, [dispatch, foregroundCount]);

  async function changeLock(appLockOn: boolean): Promise<void> {
    const result = await dispatch(
      authenticate(appLockOn ? 'Turn on app lock' : 'Turn off app lock'),
    );
    setFailure(result === 'failed' || result === 'lockedOut' ? result : null);
    if (result === 'success' || (result === 'noPasscode' && !appLockOn)) {
      await save([updateSettings({ appLockOn }), dismissBypassNotice()], {
        message: appLockOn ? 'App lock is on' : 'App lock is off',
      });
    }
  }

  const notice = hasPasscode ? (
    failure && <PromptFailureNotice failure={failure} />
  ) : (
    <Notice
      message="Set one in your phone’s settings to use app lock."
      title="This phone has no passcode"
    />
  );
  return (
    <View>
      <SwitchRow
        caption="Face, fingerprint or passcode"
        disabled={!hasPasscode && !isOn}
        glyph={{ color: 'teal', icon: Lock }}
        onChange={changeLock}
        title="App lock"
        value={isOn}
      />
      {notice && <View style={{ paddingBottom: SPACING.md }}>{notice}</View>}
    </View>
  );
}
