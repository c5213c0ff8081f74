import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '@/App';
import { registerNotificationHandler } from '@/store/reminders/notificationHandler';
import { getRuntime } from '@/store/runtime';

import type { FakeServices } from './createFakeServices';
import { ControlPanel } from './panel/ControlPanel';

/** From this width, index.html draws the phone frame. */
const WIDE_WINDOW_WIDTH = 860;

export function Preview({ services }: { services: FakeServices }): ReactNode {
  const { width } = useWindowDimensions();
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
      {width >= WIDE_WINDOW_WIDTH && <ControlPanel services={services} />}
    </>
  );
}
