import { useEffect, useReducer, type ReactNode } from 'react';

import { BillingControls } from './BillingControls';
import { CalendarControls } from './CalendarControls';
import { ClockControls } from './ClockControls';
import type { ControlsProps } from './controls';
import { DeviceControls } from './DeviceControls';
import { LockControls } from './LockControls';
import { PdfControls } from './PdfControls';
import { ReminderControls } from './ReminderControls';
import { ScenarioControls } from './ScenarioControls';
import { StorageControls } from './StorageControls';

const REFRESH_INTERVAL_MS = 500;

export function ControlPanel({ services }: ControlsProps): ReactNode {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside
      aria-label="Preview controls"
      className="panel"
      onChange={refresh}
      onClick={refresh}
    >
      <h1>Daykeep preview</h1>
      <ScenarioControls />
      <ClockControls services={services} />
      <DeviceControls services={services} />
      <ReminderControls services={services} />
      <LockControls services={services} />
      <BillingControls services={services} />
      <CalendarControls services={services} />
      <PdfControls services={services} />
      <StorageControls services={services} />
    </aside>
  );
}
