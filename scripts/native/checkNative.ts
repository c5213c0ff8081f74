// Checks the native projects without an SDK. Run with `npm run check:native`.
import {
  checkAndroidResources,
  checkManifestClasses,
} from './checkAndroidReferences';
import { checkAutolinking } from './checkAutolinking';
import { checkFonts } from './checkFonts';
import { checkSyntax } from './checkSyntax';
import { checkTurboModules } from './checkTurboModules';
import { checkAppGroup, checkWidgetSnapshot } from './checkWidgetSnapshot';
import { checkXcodeProject } from './checkXcodeProject';
import { checkXml } from './checkXml';
import { runCodegen } from './reactNativeCli';

/** Each check takes the repository root and returns one message per problem. */
const CHECKS = [
  checkSyntax,
  checkXml,
  checkXcodeProject,
  checkAndroidResources,
  checkManifestClasses,
  checkFonts,
  checkTurboModules,
  checkWidgetSnapshot,
  checkAppGroup,
  checkAutolinking,
];

const root = process.cwd();
runCodegen(root);
for (const check of CHECKS) {
  const problems = check(root);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${check.name}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
