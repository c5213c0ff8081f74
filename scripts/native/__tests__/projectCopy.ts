import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ANDROID_MAIN = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_MAIN}/java/com/daykeep/app`;

const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'android/settings.gradle',
  'ios',
  'package.json',
  'src/assets/fonts',
  'src/domain/widgets/widgetSnapshot.ts',
  'src/services/native/specs',
];

/** Gives each test of the calling file its own copy of the native projects. */
export function setUpProjectCopy() {
  const project = {
    removeFile(path) {
      rmSync(join(project.root, path));
    },
    replaceText(path, search, replacement) {
      const text = readFileSync(join(project.root, path), 'utf8');
      expect(text).toMatch(search);
      project.writeFile(path, text.replace(search, replacement));
    },
    root: '',
    writeFile(path, text) {
      writeFileSync(join(project.root, path), text);
    },
  };

  beforeEach(() => {
    project.root = mkdtempSync(join(tmpdir(), 'daykeep-native-'));
    for (const path of COPIED_PATHS) {
      cpSync(path, join(project.root, path), {
        filter: (source) => !/^ios\/(build|Pods)$/.test(source),
        recursive: true,
      });
    }
    symlinkSync(resolve('node_modules'), join(project.root, 'node_modules'));
  });
  afterEach(() => rmSync(project.root, { recursive: true }));
  return project;
}
