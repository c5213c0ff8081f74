import type { ReactNode } from 'react';

import { Checkbox, Group, Select, type ControlsProps } from './controls';

const SLOW_RENDER_MS = 3000;
const OVERFLOW_COUNTS = { always: Infinity, never: 0, once: 1 };
const OVERFLOW_MODES = ['never', 'once', 'always'] as const;

function waitForSlowRender(): Promise<unknown> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_RENDER_MS));
}

export function PdfControls({
  services: { pdfExporter },
}: ControlsProps): ReactNode {
  const overflowMode = OVERFLOW_MODES.find(
    (mode) => OVERFLOW_COUNTS[mode] === pdfExporter.overflowingRenderCount,
  );
  return (
    <Group title="PDF">
      <Checkbox
        checked={pdfExporter.failsRender}
        label="Rendering fails"
        onChange={(checked) => {
          pdfExporter.failsRender = checked;
        }}
      />
      <Checkbox
        checked={pdfExporter.failsShare}
        label="Sharing fails"
        onChange={(checked) => {
          pdfExporter.failsShare = checked;
        }}
      />
      <Checkbox
        checked={pdfExporter.waitForRender !== null}
        label="Rendering is slow"
        onChange={(checked) => {
          pdfExporter.waitForRender = checked ? waitForSlowRender : null;
        }}
      />
      <Select
        label="Wrong page count"
        onChange={(mode) => {
          pdfExporter.overflowingRenderCount = OVERFLOW_COUNTS[mode];
        }}
        options={OVERFLOW_MODES}
        value={overflowMode ?? 'never'}
      />
    </Group>
  );
}
