import { checkAppGroup, checkWidgetSnapshot } from '../checkWidgetSnapshot';
import { KOTLIN_DIRECTORY, setUpProjectCopy } from './projectCopy';

const TYPESCRIPT_PATH = 'src/domain/widgets/widgetSnapshot.ts';
const SWIFT_PATH = 'ios/DaykeepWidgets/WidgetSnapshot.swift';
const KOTLIN_PATH = `${KOTLIN_DIRECTORY}/widgets/WidgetSnapshot.kt`;
const project = setUpProjectCopy();

test.each([
  ['CallContent.note', '  label: string;', '$&\n  note: string;'],
  ['WidgetIcon.star', "| 'phone'", "$& | 'star'"],
])('reports that both platforms lack %s', (member, search, replacement) => {
  project.replaceText(TYPESCRIPT_PATH, search, replacement);

  expect(checkWidgetSnapshot(project.root)).toEqual([
    `${SWIFT_PATH}: expected ${member}`,
    `${KOTLIN_PATH}: expected ${member}`,
  ]);
});

test('reports a Swift field that rejects null', () => {
  project.replaceText(SWIFT_PATH, 'let time: String?', 'let time: String');

  expect(checkWidgetSnapshot(project.root)).toEqual([
    `${SWIFT_PATH}: expected DeadlineContent.time?`,
    `${SWIFT_PATH}: unexpected DeadlineContent.time`,
  ]);
});

test('reports a Kotlin property that reads a misspelled key', () => {
  project.replaceText(KOTLIN_PATH, '"startsAt"', '"startAt"');

  expect(checkWidgetSnapshot(project.root)).toEqual([
    `${KOTLIN_PATH}: expected WidgetEntry.startsAt`,
  ]);
});

test('reports a target in a different App Group', () => {
  const path = 'ios/DaykeepWidgets/DaykeepWidgets.entitlements';
  project.replaceText(path, 'group.com.daykeep.app', 'group.other');

  expect(checkAppGroup(project.root)).toEqual([
    `${path}: expected the App Group group.com.daykeep.app`,
  ]);
});
