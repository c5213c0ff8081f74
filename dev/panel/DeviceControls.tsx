import type { ReactNode } from 'react';

import { Action, Checkbox, Group, type ControlsProps } from './controls';

export function DeviceControls({ services }: ControlsProps): ReactNode {
  const { lifecycle, linkOpener } = services;
  const isActive = lifecycle.getState() === 'active';
  return (
    <Group title="Device">
      <Action
        label={isActive ? 'Send to background' : 'Bring to foreground'}
        onClick={() => lifecycle.setState(isActive ? 'background' : 'active')}
      />
      <Action label="Restart the app" onClick={() => window.restartPreview()} />
      <Checkbox
        checked={linkOpener.canOpenUrls}
        label="Can call, text and open links"
        onChange={(checked) => {
          linkOpener.canOpenUrls = checked;
        }}
      />
      <p>Last opened: {linkOpener.openedUrls.at(-1) ?? 'nothing'}</p>
    </Group>
  );
}
