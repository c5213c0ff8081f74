import { Linking } from 'react-native';

import type { LinkOpener } from '../LinkOpener';

export function createNativeLinkOpener(): LinkOpener {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    openSettings: () => Linking.openSettings(),
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    subscribe: (listener) => {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
