import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { AppInfoProvider } from '../AppInfoProvider';

export function createNativeAppInfoProvider(): AppInfoProvider {
  return { getVersion: () => `${getVersion()} (${getBuildNumber()})` };
}
