import { checkXml } from '../checkXml';
import { ANDROID_MAIN, setUpProjectCopy } from './projectCopy';

const project = setUpProjectCopy();

test('reports an unclosed element', () => {
  const path = `${ANDROID_MAIN}/res/values/broken.xml`;
  project.writeFile(path, '<resources><string></resources>');

  expect(checkXml(project.root)).toEqual([
    expect.stringContaining(`${path}:1: Expected closing tag 'string'`),
  ]);
});

test.each([
  ['a key without a value', '<key>A</key>'],
  ['a value without a key', '<true/><true/>'],
  ['an unknown value type', '<key>A</key><array><bool>1</bool></array>'],
])('reports a plist with %s', (_, entries) => {
  project.writeFile(
    'ios/Broken.plist',
    `<plist><dict>${entries}</dict></plist>`,
  );

  expect(checkXml(project.root)).toEqual([
    'ios/Broken.plist: invalid property list structure',
  ]);
});
