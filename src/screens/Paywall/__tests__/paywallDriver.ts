import { screen } from '@testing-library/react-native';

import { getRuntime } from '@/store/runtime';

import type { FakeServices } from '../../../../dev/createFakeServices';
import { runAndSettle } from '../../../../test/renderApp';

export const UNAVAILABLE_TITLE = 'Store unavailable, try later';

export async function openPaywall(services: FakeServices) {
  await runAndSettle(() =>
    services.linkOpener.incomingUrls.emit('daykeep://paywall'),
  );
}

export function isPaywallOpen() {
  return screen.queryByRole('button', { name: 'Restore purchase' }) !== null;
}

export function getEntitlement(services: FakeServices) {
  return getRuntime(services).store.getState().settings.proEntitlement;
}
