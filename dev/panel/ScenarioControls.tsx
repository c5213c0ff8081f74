import type { ReactNode } from 'react';

import { Action, Group } from './controls';

function eraseBrowserRecords(): void {
  localStorage.clear();
  sessionStorage.clear();
  location.search = '';
}

export function ScenarioControls(): ReactNode {
  return (
    <Group title="Scenario">
      <a href="?">This browser’s records</a>
      <a href="?scenario=typical">Typical</a>
      <a href="?scenario=typical&entitlement=lifetime">Typical, Pro</a>
      <a href="?scenario=large&entitlement=lifetime">Large, Pro</a>
      <Action label="Fresh install" onClick={eraseBrowserRecords} />
    </Group>
  );
}
