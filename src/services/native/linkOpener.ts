import { Linking } from 'react-native';

import type { LinkOpener } from '../LinkOpener';

export function createNativeLinkOpener(): LinkOpener {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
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
