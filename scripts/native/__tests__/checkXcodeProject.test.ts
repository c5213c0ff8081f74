import { checkXcodeProject } from '../checkXcodeProject';
import { setUpProjectCopy } from './projectCopy';

const PROJECT_PATH = 'ios/Daykeep.xcodeproj/project.pbxproj';
const project = setUpProjectCopy();

test('throws when the project file is truncated', () => {
  project.writeFile(PROJECT_PATH, '{ objects = {');

  expect(() => checkXcodeProject(project.root)).toThrow();
});

test('throws when an object id is undefined', () => {
  project.replaceText(PROJECT_PATH, /mainGroup = \w+/, 'mainGroup = ABC');

  expect(() => checkXcodeProject(project.root)).toThrow('undefined object ABC');
});

test.each([
  ['ios/Daykeep/New.swift', 'Sources omits ios/Daykeep/New.swift'],
  ['ios/Daykeep/New.storyboard', 'Resources omits ios/Daykeep/New.storyboard'],
  [
    'ios/Daykeep/A.entitlements',
    'expected CODE_SIGN_ENTITLEMENTS to be Daykeep/A.entitlements',
  ],
])('reports that %s is not in its target', (path, problem) => {
  project.writeFile(path, '');

  expect(checkXcodeProject(project.root)).toEqual([
    `Target Daykeep: ${problem}`,
  ]);
});

test('reports a shared source file for each target that omits it', () => {
  project.writeFile('ios/Shared/New.swift', '');

  expect(checkXcodeProject(project.root)).toEqual([
    'Target Daykeep: Sources omits ios/Shared/New.swift',
    'Target DaykeepWidgets: Sources omits ios/Shared/New.swift',
  ]);
});

test('reports a source file that does not exist', () => {
  project.removeFile('ios/Daykeep/SceneDelegate.swift');

  expect(checkXcodeProject(project.root)).toEqual([
    'Target Daykeep: ios/Daykeep/SceneDelegate.swift does not exist',
  ]);
});

test('reports a registered font that the target does not bundle', () => {
  project.replaceText('ios/Daykeep/Info.plist', 'Montserrat-Bold', 'Other');

  expect(checkXcodeProject(project.root)).toEqual([
    'Target Daykeep: Resources omits Other.ttf',
  ]);
});
