// Import direction and banned APIs for src/. See docs/architecture.md.

const TEST_FILES = '**/__tests__/**';

/** The layers that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  assets: [],
  components: ['assets', 'context', 'domain'],
  context: ['assets', 'services'],
  domain: [],
  hooks: ['components', 'context', 'domain', 'services', 'store'],
  navigation: [
    'assets',
    'components',
    'context',
    'domain',
    'hooks',
    'screens',
    'store',
  ],
  screens: ['assets', 'components', 'context', 'domain', 'hooks', 'store'],
  services: ['domain'],
  store: ['domain', 'services'],
};

const SHARED_PATTERNS = [
  {
    message: 'src/ must work with dev/ and test/ deleted.',
    regex: '(^|/)(bench|dev|e2e|test)/',
  },
  {
    message: 'Only index.js imports the native adapters.',
    regex: '^@/services/native',
  },
  {
    caseSensitive: true,
    message: 'Use the @/ alias, so that the layer rules see the import.',
    regex: `^(\\.\\./)+(${Object.keys(ALLOWED_LAYERS).join('|')})(/|$)`,
  },
  {
    allowTypeImports: true,
    message:
      'The package root adds unused bytecode. Import lucide-react-native/icons/NAME, react-native-calendars/src/calendar or zod/v3.',
    regex: '^(lucide-react-native|react-native-calendars|zod)$',
  },
];

const PURE_DOMAIN_PATTERN = {
  message: 'The domain imports only zod and luxon.',
  regex: '^(?!\\.|@/|zod/v3$|luxon$)',
};

const CLOCK_READS = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "CallExpression[callee.object.name='performance']",
  "CallExpression[callee.object.name='DateTime'][callee.property.name=/^(local|now|utc)$/]",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ message: 'Read time from ClockService.', selector }));

const COLOR_LITERALS = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  'TemplateElement[value.raw=/#[0-9a-f]{6}\\b|rgba?\\(/i]',
].map((selector) => ({ message: 'Use a theme color.', selector }));

const BANNED_GLOBALS = [
  ...['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
    message: 'The app makes no network requests.',
    name,
  })),
  ...['document', 'localStorage', 'navigator', 'window'].map((name) => ({
    message: 'src/ is phone code and has no DOM.',
    name,
  })),
  ...['global', 'globalThis', 'self'].map((name) => ({
    message: 'The global object bypasses the banned API list.',
    name,
  })),
];

function createImportRule(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [...SHARED_PATTERNS, ...patterns] },
    ],
  };
}

function createLayerConfig([layer, allowedLayers]) {
  const layerPattern = {
    // Screens need the route and service types, which carry no runtime code.
    allowTypeImports: layer === 'screens' || layer === 'hooks',
    message: `${layer} may import: ${allowedLayers.join(', ') || 'no layer'}.`,
    regex: `^@/(?!(${[layer, ...allowedLayers].join('|')})(/|$))`,
  };
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: [TEST_FILES],
    rules: createImportRule(
      layer === 'domain' ? [layerPattern, PURE_DOMAIN_PATTERN] : [layerPattern],
    ),
  };
}

export const boundaryConfigs = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [TEST_FILES],
    rules: {
      ...createImportRule([]),
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BANNED_GLOBALS],
      'no-restricted-syntax': ['error', ...CLOCK_READS, ...COLOR_LITERALS],
    },
  },
  ...Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
  {
    files: ['src/assets/theme/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...CLOCK_READS] },
  },
  {
    files: ['src/services/native/clockService.ts'],
    rules: { 'no-restricted-syntax': ['error', ...COLOR_LITERALS] },
  },
];
