// Builds and inspects both release bundles. Run with `npm run check:bundles`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { findBundleProblems, type Bundle } from './bundles/findBundleProblems';
import { runReactNativeCli } from './native/reactNativeCli';

const OUTPUT_DIRECTORY = 'build/release';

/** What Gradle passes, and react-native-xcode.sh given ios/.xcode.env. */
const HERMES_FLAGS = ['-O', '-output-source-map'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = process.cwd();

function buildBundle(platform: string, bundlePath: string): Bundle {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(root, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourceMap: JSON.parse(
      readFileSync(sourceMapPath, 'utf8'),
    ) as Bundle['sourceMap'],
  };
}

function runHermesc(args: string[]): void {
  const path = HERMESC_PATHS[process.platform];
  if (path === undefined) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  execFileSync(join('node_modules/hermes-compiler/hermesc', path), args);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const problems = findBundleProblems(root, buildBundle(platform, bundlePath));
  runHermesc([
    '-w',
    '-emit-binary',
    ...HERMES_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const byteCount = statSync(bytecodePath).size.toLocaleString('en-US');
  const verdict = problems.length === 0 ? 'PASS' : 'FAIL';
  console.log(`${verdict} ${bytecodePath}: ${byteCount} bytes`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
