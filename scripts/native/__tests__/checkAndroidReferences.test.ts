import {
  checkAndroidResources,
  checkManifestClasses,
} from '../checkAndroidReferences';
import {
  ANDROID_MAIN,
  KOTLIN_DIRECTORY,
  setUpProjectCopy,
} from './projectCopy';

const project = setUpProjectCopy();

test('reports an XML reference to a missing resource file', () => {
  project.removeFile(`${ANDROID_MAIN}/res/xml/backup_rules.xml`);

  expect(checkAndroidResources(project.root)).toEqual([
    `${ANDROID_MAIN}/AndroidManifest.xml: undefined resource xml/backup_rules`,
  ]);
});

test('reports a Kotlin reference to a missing value', () => {
  const path = `${KOTLIN_DIRECTORY}/MainActivity.kt`;
  project.replaceText(path, 'R.style.AppTheme', 'R.style.Missing');

  expect(checkAndroidResources(project.root)).toEqual([
    `${path}: undefined resource style/Missing`,
  ]);
});

test('reports a manifest component without a class', () => {
  project.removeFile(`${KOTLIN_DIRECTORY}/SystemTimeReceiver.kt`);

  expect(checkManifestClasses(project.root)).toEqual([
    `${ANDROID_MAIN}/AndroidManifest.xml: undefined class SystemTimeReceiver`,
  ]);
});
