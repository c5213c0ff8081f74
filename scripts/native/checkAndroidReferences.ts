import { basename, dirname } from 'node:path';

import {
  ANDROID_SOURCES,
  findCaptures,
  listFiles,
  readText,
} from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCES}/main/res`;
const MANIFEST_PATH = `${ANDROID_SOURCES}/main/AndroidManifest.xml`;
/** The `android:` and `android.R` forms name platform resources and do not match. */
const XML_REFERENCE = /[">]@(\w+\/[\w.]+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.(\w+\.\w+)/g;
/** rn_edit_text_material.xml refers to resources that AppCompat defines. */
const APPCOMPAT_RESOURCE = /^\w+\/abc_/;

/** Returns the `type/name` of each resource that the file at `path` defines. */
function listDefinitions(root: string, path: string): string[] {
  const type = basename(dirname(path)).replace(/-.*/, '');
  const xml = path.endsWith('.xml') ? readText(root, path) : '';
  if (type === 'values') {
    return findCaptures(xml, /<(?!item)(\w+ name="[\w.]+)"/g).map((tag) =>
      tag.replace(' name="', '/'),
    );
  }
  return [
    `${type}/${basename(path).replace(/\..*/, '')}`,
    ...findCaptures(xml, /"@\+(id\/\w+)"/g),
  ];
}

function listReferences(root: string, path: string): string[] {
  const text = readText(root, path);
  return path.endsWith('.kt')
    ? findCaptures(text, KOTLIN_REFERENCE).map((name) => name.replace('.', '/'))
    : findCaptures(text, XML_REFERENCE);
}

export function checkAndroidResources(root: string): string[] {
  const definitions = new Set(
    listFiles(root, RESOURCE_DIRECTORY, /\.\w+$/).flatMap((path) =>
      listDefinitions(root, path),
    ),
  );
  return listFiles(root, ANDROID_SOURCES, /\.(kt|xml)$/).flatMap((path) =>
    listReferences(root, path)
      .filter((name) => !definitions.has(name))
      .filter((name) => !APPCOMPAT_RESOURCE.test(name))
      .map((name) => `${path}: undefined resource ${name}`),
  );
}

export function checkManifestClasses(root: string): string[] {
  const declaredClasses = listFiles(root, ANDROID_SOURCES, /\.kt$/).flatMap(
    (path) => findCaptures(readText(root, path), /^class (\w+)/gm),
  );
  return findCaptures(
    readText(root, MANIFEST_PATH),
    /android:name="(?:\.\w+)*\.(\w+)"/g,
  )
    .filter((name) => !declaredClasses.includes(name))
    .map((name) => `${MANIFEST_PATH}: undefined class ${name}`);
}
