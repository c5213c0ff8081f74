import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ANDROID_SOURCES = 'android/app/src';

const BUILD_OUTPUT = /(^|\/)(build|DerivedData|Pods)\//;

/** Returns the paths under `directory` that match `pattern`, relative to `root`. */
export function listFiles(
  root: string,
  directory: string,
  pattern: RegExp,
): string[] {
  return readdirSync(join(root, directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .map((path) => join(directory, path))
    .filter((path) => pattern.test(path) && !BUILD_OUTPUT.test(path))
    .sort();
}

export function readText(root: string, path: string): string {
  return readFileSync(join(root, path), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}
