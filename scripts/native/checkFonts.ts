import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ANDROID_SOURCES, listFiles, readText } from './projectFiles';

const INFO_PLIST_PATH = 'ios/Daykeep/Info.plist';

/** iOS bundles src/assets/fonts directly; Android reads copies in its assets. */
export function checkFonts(root: string): string[] {
  const infoPlist = readText(root, INFO_PLIST_PATH);
  const problems: string[] = [];
  for (const path of listFiles(root, 'src/assets/fonts', /\.ttf$/)) {
    const name = basename(path);
    if (!infoPlist.includes(`<string>${name}</string>`)) {
      problems.push(`${INFO_PLIST_PATH}: UIAppFonts omits ${name}`);
    }
    const copyPath = `${ANDROID_SOURCES}/main/assets/fonts/${name}`;
    if (
      !existsSync(join(root, copyPath)) ||
      !readFileSync(join(root, copyPath)).equals(readFileSync(join(root, path)))
    ) {
      problems.push(`${copyPath}: expected a copy of ${path}`);
    }
  }
  return problems;
}
