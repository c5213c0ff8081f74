import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import { findCaptures, listFiles, readText } from './projectFiles';
import { readTargets, type Target } from './xcodeProject';

/** Every target compiles the sources in this directory. */
const SHARED_DIRECTORY = 'ios/Shared';
const SOURCE_FILE = /\.(mm?|swift)$/;
const RESOURCE_FILE = /\.(storyboard|xcassets|xcprivacy)$/;
const FILE_SETTINGS = {
  CODE_SIGN_ENTITLEMENTS: /\.entitlements$/,
  INFOPLIST_FILE: /\/Info\.plist$/,
};

/** A target owns the files in the directory that has its name. */
function listTargetFiles(
  root: string,
  target: Target,
  pattern: RegExp,
): string[] {
  return listFiles(root, `ios/${target.name}`, pattern);
}

function checkBuildPhases(root: string, target: Target): string[] {
  const { resourcePaths, sourcePaths } = target;
  return [
    ...[...sourcePaths, ...resourcePaths]
      .filter((path) => !existsSync(join(root, path)))
      .map((path) => `${path} does not exist`),
    ...[
      ...listTargetFiles(root, target, SOURCE_FILE),
      ...listFiles(root, SHARED_DIRECTORY, SOURCE_FILE),
    ]
      .filter((path) => !sourcePaths.includes(path))
      .map((path) => `Sources omits ${path}`),
    ...listTargetFiles(root, target, RESOURCE_FILE)
      .filter((path) => !resourcePaths.includes(path))
      .map((path) => `Resources omits ${path}`),
  ];
}

function checkBundledFonts(root: string, target: Target): string[] {
  const resourceNames = target.resourcePaths.map((path) => basename(path));
  return listTargetFiles(root, target, FILE_SETTINGS.INFOPLIST_FILE)
    .flatMap((path) => findCaptures(readText(root, path), />([^<>]+\.ttf)</g))
    .filter((name) => !resourceNames.includes(name))
    .map((name) => `Resources omits ${name}`);
}

function checkFileSettings(root: string, target: Target): string[] {
  return Object.entries(FILE_SETTINGS).flatMap(([setting, pattern]) => {
    const [path] = listTargetFiles(root, target, pattern);
    const expected = path?.replace('ios/', '');
    return target.buildSettings.every((values) => values[setting] === expected)
      ? []
      : [`expected ${setting} to be ${expected ?? 'unset'}`];
  });
}

export function checkXcodeProject(root: string): string[] {
  return readTargets(root).flatMap((target) =>
    [checkBuildPhases, checkBundledFonts, checkFileSettings]
      .flatMap((check) => check(root, target))
      .map((problem) => `Target ${target.name}: ${problem}`),
  );
}
