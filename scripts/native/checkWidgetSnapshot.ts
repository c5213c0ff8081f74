import {
  ANDROID_SOURCES,
  findCaptures,
  listFiles,
  readText,
} from './projectFiles';

const TYPESCRIPT_PATH = 'src/domain/widgets/widgetSnapshot.ts';
const SWIFT_PATH = 'ios/DaykeepWidgets/WidgetSnapshot.swift';
const KOTLIN_PATH = `${ANDROID_SOURCES}/main/java/com/daykeep/app/widgets/WidgetSnapshot.kt`;
const STORAGE_PATH = 'ios/Shared/SnapshotStorage.swift';

/** `typePattern` captures a name and a body; `fieldPattern`, a name and a null marker. */
function listFields(
  source: string,
  typePattern: RegExp,
  fieldPattern: RegExp,
): string[] {
  return [...source.matchAll(typePattern)].flatMap(([, type = '', body = '']) =>
    [...body.matchAll(fieldPattern)].map(
      ([, name = '', nullMarker]) => `${type}.${name}${nullMarker ? '?' : ''}`,
    ),
  );
}

function listIcons(
  source: string,
  typePattern: RegExp,
  valuePattern: RegExp,
): string[] {
  return findCaptures(source, typePattern)
    .flatMap((body) => findCaptures(body, valuePattern))
    .map((value) => `WidgetIcon.${value.toLowerCase()}`);
}

function listTypeScriptMembers(source: string): string[] {
  return [
    ...listFields(
      source,
      /interface (\w+) \{(.*?)^\}/gms,
      /^ {2}(\w+): .+?( \| null)?;/gm,
    ),
    ...listIcons(source, /type WidgetIcon =(.*?);/gs, /'(\w+)'/g),
  ];
}

function listSwiftMembers(source: string): string[] {
  return [
    ...listFields(
      source,
      /struct (\w+): Decodable \{(.*?)^\}/gms,
      /let (\w+): [\w[\]]+(\?)?/g,
    ),
    ...listIcons(source, /enum WidgetIcon(.*?)\}/gs, /case (\w+)/g),
  ];
}

/** A property counts only if it reads the JSON key with its own name. */
function listKotlinMembers(source: string): string[] {
  return [
    ...listFields(
      source,
      /class (\w+)\(json: JSONObject\) \{(.*?)^\}/gms,
      /val (\w+): [\w<>]+(\?)? = .*"\1"/g,
    ),
    ...listIcons(source, /enum class WidgetIcon(.*?)\}/gs, /(\w+),/g),
  ];
}

function compareMembers(
  path: string,
  actual: string[],
  expected: string[],
): string[] {
  return [
    ...expected
      .filter((member) => !actual.includes(member))
      .map((member) => `${path}: expected ${member}`),
    ...actual
      .filter((member) => !expected.includes(member))
      .map((member) => `${path}: unexpected ${member}`),
  ];
}

/** Both platforms declare the same fields, nullability and icons as TypeScript. */
export function checkWidgetSnapshot(root: string): string[] {
  const expected = listTypeScriptMembers(readText(root, TYPESCRIPT_PATH));
  const swiftMembers = listSwiftMembers(readText(root, SWIFT_PATH));
  const kotlinMembers = listKotlinMembers(readText(root, KOTLIN_PATH));
  return [
    ...compareMembers(SWIFT_PATH, swiftMembers, expected),
    ...compareMembers(KOTLIN_PATH, kotlinMembers, expected),
  ];
}

/** Without the entitlement a target silently gets storage of its own. */
export function checkAppGroup(root: string): string[] {
  const [groupId = ''] = findCaptures(
    readText(root, STORAGE_PATH),
    /suiteName: "(.+?)"/g,
  );
  return listFiles(root, 'ios', /\.entitlements$/)
    .filter((path) => !readText(root, path).includes(`>${groupId}<`))
    .map((path) => `${path}: expected the App Group ${groupId}`);
}
