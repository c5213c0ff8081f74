import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

export const CODEGEN_DIRECTORY = 'build/codegen';

/** Returns the command's stdout, and throws if its exit code is not 0. */
export function runReactNativeCli(root: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { cwd: root, encoding: 'utf8', stdio: 'pipe' },
  );
}

export function runCodegen(root: string): void {
  const outputPath = join(root, CODEGEN_DIRECTORY);
  rmSync(outputPath, { force: true, recursive: true });
  runReactNativeCli(root, ['codegen', '--outputPath', outputPath]);
}
