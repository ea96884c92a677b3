const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory of src/ may import only from its own layer and the layers below it.
const LAYERS = [
  ['routes'],
  ['pages'],
  ['redux', 'components', 'feedback'],
  ['services', 'i18n', 'theme'],
  ['domain'],
];
const PAGES = ['signIn', 'scanner', 'manualEntry', 'scanResult', 'redemptions', 'settings'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'A layer must not import from a layer above it.',
  })),
  ...PAGES.map((page) => ({
    target: `./src/pages/${page}`,
    from: './src/pages',
    except: [`./${page}`],
    message: 'A page must not import another page.',
  })),
  {
    target: './src/infrastructure',
    from: './src',
    except: ['./infrastructure', './services', './domain'],
    message: 'infrastructure may import only services and domain.',
  },
  {
    target: [...toSourcePaths(LAYERS.flat()), './src/App.tsx'],
    from: './src/infrastructure',
    message: 'Only an entry point may import infrastructure.',
  },
  {
    target: ['./src', './index.ts'],
    from: './dev',
    message: 'Production code must not import dev/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/.venv/',
    '**/build/',
    '**/dist/',
    '**/*.generated.ts',
    'android/',
    'ios/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, even if it uses none of it.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['*.js', 'dev/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/tikra/back_office/static/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
]);
