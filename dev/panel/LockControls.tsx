import type { ReactNode } from 'react';

import {
  Action,
  Checkbox,
  Group,
  Select,
  type ControlsProps,
} from './controls';

export function LockControls({ services }: ControlsProps): ReactNode {
  const { authenticator, clock, lifecycle, privacyScreen } = services;

  function leaveApp(milliseconds: number): void {
    lifecycle.setState('background');
    clock.advance(milliseconds);
    lifecycle.setState('active');
  }

  function leaveUntilLocked(): void {
    // An instant answer would remove the lock screen before it could be seen.
    authenticator.defersNextPrompt =
      privacyScreen.isEnabled && authenticator.isPasscodeSet;
    leaveApp(120_000);
  }

  return (
    <Group title="App lock">
      <Select
        label="Unlock result"
        onChange={(result) => {
          authenticator.result = result;
        }}
        options={['success', 'cancelled', 'failed', 'lockedOut']}
        value={authenticator.result}
      />
      <Checkbox
        checked={authenticator.isPasscodeSet}
        label="The phone has a passcode"
        onChange={(checked) => {
          authenticator.isPasscodeSet = checked;
        }}
      />
      <Action label="Leave for 30 seconds" onClick={() => leaveApp(30_000)} />
      <Action label="Leave for 2 minutes" onClick={leaveUntilLocked} />
      {authenticator.isPromptOpen && (
        <Action
          label="Answer the open prompt"
          onClick={() => authenticator.answerPrompt(authenticator.result)}
        />
      )}
      <p>App switcher: {privacyScreen.isEnabled ? 'covered' : 'visible'}</p>
    </Group>
  );
}
