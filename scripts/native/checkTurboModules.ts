import { join } from 'node:path';

import {
  ANDROID_SOURCES,
  findCaptures,
  listFiles,
  readText,
} from './projectFiles';
import { CODEGEN_DIRECTORY } from './reactNativeCli';

const KOTLIN_DIRECTORY = `${ANDROID_SOURCES}/main/java/com/daykeep/app`;
const JAVA_SPEC_DIRECTORY = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_OUTPUT_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;

/** `@Nullable String token` becomes `token: String?`. */
function convertToKotlinParameter(javaParameter: string): string {
  const [name, type = '', annotation] = javaParameter.split(' ').reverse();
  const kotlinType = type.replace(/^\w/, (letter) => letter.toUpperCase());
  return `${name ?? ''}: ${kotlinType}${annotation ? '?' : ''}`;
}

function listKotlinSignatures(root: string, moduleName: string): string[] {
  const javaSpec = readText(
    root,
    join(JAVA_SPEC_DIRECTORY, `Native${moduleName}Spec.java`),
  );
  return [...javaSpec.matchAll(/public abstract \S+ (\w+)\((.*)\);/g)].map(
    ([, name = '', parameters = '']) =>
      `override fun ${name}(${parameters
        .split(', ')
        .filter(Boolean)
        .map(convertToKotlinParameter)
        .join(', ')})`,
  );
}

function listObjcSignatures(root: string, moduleName: string): string[] {
  const header = readText(
    root,
    join(IOS_OUTPUT_DIRECTORY, 'DaykeepSpecs/DaykeepSpecs.h'),
  );
  return findCaptures(
    header,
    new RegExp(`@protocol Native${moduleName}Spec (.*?)@end`, 'gs'),
  )
    .flatMap((protocol) => findCaptures(protocol, /^(- [^;]+);/gm))
    .map((signature) => signature.replaceAll(/\s+/g, ' '));
}

/** Ignores whitespace and trailing commas. */
function normalizeCode(code: string): string {
  return code.replaceAll(/\s/g, '').replaceAll(',)', ')');
}

function findMissingCode(
  root: string,
  path: string,
  expectedSnippets: string[],
): string[] {
  const code = normalizeCode(readText(root, path));
  return expectedSnippets
    .filter((snippet) => !code.includes(normalizeCode(snippet)))
    .map((snippet) => `${path}: expected ${snippet}`);
}

function checkModule(root: string, name: string): string[] {
  return [
    ...findMissingCode(
      root,
      `${KOTLIN_DIRECTORY}/${name}Module.kt`,
      listKotlinSignatures(root, name),
    ),
    ...findMissingCode(root, `${KOTLIN_DIRECTORY}/DaykeepPackage.kt`, [
      `Native${name}Spec.NAME to ::${name}Module`,
    ]),
    ...findMissingCode(root, `ios/Daykeep/Modules/${name}Module.mm`, [
      `@implementation ${name}Module`,
      ...listObjcSignatures(root, name),
    ]),
    ...findMissingCode(root, 'package.json', [`"${name}": "${name}Module"`]),
  ];
}

/**
 * Compares codegen's output for each spec NativeX.ts with XModule.kt and
 * XModule.mm, and checks that both are registered. Call runCodegen first.
 */
export function checkTurboModules(root: string): string[] {
  return listFiles(root, 'src/services/native/specs', /\.ts$/)
    .flatMap((path) => findCaptures(path, /\/Native(\w+)\.ts$/g))
    .flatMap((name) => checkModule(root, name));
}
