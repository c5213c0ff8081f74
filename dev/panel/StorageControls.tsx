import type { ReactNode } from 'react';

import { findRowKey } from '@/store/persistence/rowKeys';

import { Action, Checkbox, Group, type ControlsProps } from './controls';

const SLOW_READ_MS = 6000;

export function StorageControls({
  services: { storage },
}: ControlsProps): ReactNode {
  function restartWithEventsRow(changeText: (text: string) => string): void {
    const key = findRowKey([...storage.items.keys()], 'events');
    storage.items.set(key, changeText(storage.items.get(key) ?? ''));
    window.restartPreview();
  }

  function restartWithSlowRead(): void {
    storage.readDelay = new Promise((resolve) =>
      setTimeout(resolve, SLOW_READ_MS),
    );
    window.restartPreview();
  }

  return (
    <Group title="Storage faults">
      <Checkbox
        checked={storage.failsWrites}
        label="Writes fail"
        onChange={(checked) => {
          storage.failsWrites = checked;
        }}
      />
      <Checkbox
        checked={storage.failsReads}
        label="Reads fail (restart to see it)"
        onChange={(checked) => {
          storage.failsReads = checked;
        }}
      />
      <Action label="Slow launch" onClick={restartWithSlowRead} />
      <Action
        label="Truncate the events row"
        onClick={() => restartWithEventsRow((text) => text.slice(0, -10))}
      />
      <Action
        label="Store a newer version"
        onClick={() => restartWithEventsRow(() => '{"data":{},"version":999}')}
      />
    </Group>
  );
}
