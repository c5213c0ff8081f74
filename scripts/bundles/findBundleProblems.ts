import { SourceMap, type SourceMapPayload } from 'node:module';
import { relative, resolve, sep } from 'node:path';
import { Lang, parse } from '@ast-grep/napi';

const DEVELOPMENT_PATH = /^(bench|dev|e2e|test)\/|^src\/.*__tests__\//;

/** React Native's console itself, and its report of an uncaught exception. */
const CONSOLE_IMPLEMENTATION_PATHS = [
  'node_modules/@react-native/js-polyfills/console.js',
  'node_modules/react-native/Libraries/Core/ExceptionsManager.js',
];

const CONSOLE_CALL_RULE = {
  has: {
    field: 'function',
    regex: String.raw`^((global|globalThis|window)\.)?console[.\[]`,
  },
  kind: 'call_expression',
};

export interface Bundle {
  code: string;
  sourceMap: SourceMapPayload;
}

function toProjectPath(root: string, source: string): string {
  return relative(root, resolve(root, source)).replaceAll(sep, '/');
}

function findDevelopmentSources(root: string, bundle: Bundle): string[] {
  return bundle.sourceMap.sources
    .map((source) => toProjectPath(root, source))
    .filter((path) => DEVELOPMENT_PATH.test(path))
    .map((path) => `${path}: development file in the release bundle`);
}

function findConsoleCalls(root: string, bundle: Bundle): string[] {
  const sourceMap = new SourceMap(bundle.sourceMap);
  return parse(Lang.JavaScript, bundle.code)
    .root()
    .findAll({ rule: CONSOLE_CALL_RULE })
    .flatMap((call) => {
      const { column, line } = call.range().start;
      const entry = sourceMap.findEntry(line, column);
      if (!('originalSource' in entry)) {
        return `bundle line ${line + 1}: console call`;
      }
      const path = toProjectPath(root, entry.originalSource);
      return CONSOLE_IMPLEMENTATION_PATHS.includes(path)
        ? []
        : `${path}:${entry.originalLine + 1}: console call`;
    });
}

/** Returns one message per problem. `root` is the repository root. */
export function findBundleProblems(root: string, bundle: Bundle): string[] {
  return [
    ...findDevelopmentSources(root, bundle),
    ...findConsoleCalls(root, bundle),
  ];
}
