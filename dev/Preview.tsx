import { useEffect, useState, type ReactNode } from 'react';

import { App } from '@/App';
import { registerNotificationHandler } from '@/store/reminders/notificationHandler';
import { getRuntime } from '@/store/runtime';

import type { FakeServices } from './createFakeServices';
import { ControlPanel } from './panel/ControlPanel';

/** In a narrow window the style sheet hides the frame and the panel. */
export function Preview({ services }: { services: FakeServices }): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    registerNotificationHandler(services);
    window.restartPreview = () => {
      getRuntime(services).stop();
      setLaunchCount((count) => count + 1);
    };
  }, [services]);

  return (
    <>
      <main className="phone">
        <App key={launchCount} services={services} />
      </main>
      <ControlPanel services={services} />
    </>
  );
}
