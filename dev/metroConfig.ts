import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Metro for the browser. The renderer is the only module that is replaced. */
export function createPreviewConfig(
  port: number,
): ReturnType<typeof getDefaultConfig> {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    resolver: {
      platforms: ['web'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    server: { port },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    watchFolders: [PROJECT_ROOT],
  });
}
