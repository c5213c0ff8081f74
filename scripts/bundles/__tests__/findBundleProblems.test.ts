import { findBundleProblems } from '../findBundleProblems';

/** A bundle whose code all comes from line 1 of `path`. */
function findProblems(path, code = '') {
  return findBundleProblems('/app', {
    code,
    sourceMap: { mappings: 'AAAA', names: [], sources: [`/app/${path}`] },
  });
}

test.each([
  'bench/launch.ts',
  'dev/FakeAuthenticator.ts',
  'e2e/lock.spec.ts',
  'src/domain/__tests__/fixture.ts',
  'test/FakeBilling.ts',
])('reports the source %s', (path) => {
  expect(findProblems(path)).toEqual([
    `${path}: development file in the release bundle`,
  ]);
});

test('accepts a dev directory inside a library', () => {
  expect(findProblems('node_modules/library/dev/index.js')).toEqual([]);
});

test.each([
  'console.log(record);',
  'console["warn"](record);',
  'console.error.apply(console, records);',
  'global.console.info(record);',
])('reports the call %s', (code) => {
  expect(findProblems('node_modules/library/index.js', code)).toEqual([
    'node_modules/library/index.js:1: console call',
  ]);
});

test('ignores console calls in comments and strings', () => {
  const code = '/* console.log(1) */ var text = "console.log(2)";';

  expect(findProblems('src/App.tsx', code)).toEqual([]);
});

test("accepts console calls in React Native's polyfill", () => {
  const path = 'node_modules/@react-native/js-polyfills/console.js';

  expect(findProblems(path, 'console.log(1);')).toEqual([]);
});
