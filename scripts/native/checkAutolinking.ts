import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { readText } from './projectFiles';
import { runReactNativeCli } from './reactNativeCli';

type PlatformConfigs = Record<string, object | null | undefined>;

interface CliConfig {
  dependencies: Record<string, { platforms: PlatformConfigs } | undefined>;
  project: PlatformConfigs;
}

/** Every dependency with native code must link on both platforms. */
export function checkAutolinking(root: string): string[] {
  const config = JSON.parse(runReactNativeCli(root, ['config'])) as CliConfig;
  const { dependencies } = JSON.parse(readText(root, 'package.json')) as {
    dependencies: Record<string, string>;
  };
  const nativePackages = Object.keys(dependencies).filter((name) =>
    existsSync(join(root, 'node_modules', name, 'android/src')),
  );
  return ['android', 'ios'].flatMap((platform) =>
    config.project[platform]
      ? nativePackages
          .filter((name) => !config.dependencies[name]?.platforms[platform])
          .map((name) => `${name} is not linked on ${platform}`)
      : [`No ${platform} project found`],
  );
}
