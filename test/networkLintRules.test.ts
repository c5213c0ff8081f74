import { execFileSync } from 'node:child_process';

// Jest cannot import the ES module configuration, so a child process lints.
// Type information is left out: the rule needs none, and it is slow to build.
const LINT_SCRIPT = `
  import { ESLint } from 'eslint';
  const eslint = new ESLint({
    overrideConfig: { languageOptions: { parserOptions: { project: false } } },
    ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-globals',
  });
  const [{ messages }] = await eslint.lintText(process.argv[1], {
    filePath: 'src/services/native/example.ts',
  });
  console.log(JSON.stringify(messages));
`;

const NETWORK_EXPRESSIONS = [
  'fetch(url)',
  'new XMLHttpRequest()',
  'new WebSocket(url)',
  'new EventSource(url)',
  'navigator.sendBeacon(url)',
  'globalThis.fetch(url)',
  'global.fetch(url)',
  'window.fetch(url)',
];

test('rejects each network API in src/, and no other call', () => {
  const lines = [...NETWORK_EXPRESSIONS, 'Linking.openURL(url)'];

  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', LINT_SCRIPT, lines.join(';\n')],
    { encoding: 'utf8' },
  );

  const rejectedLines = JSON.parse(output)
    .filter(({ severity }) => severity === 2)
    .map(({ line }) => lines[line - 1]);
  expect(rejectedLines).toEqual(NETWORK_EXPRESSIONS);
});
