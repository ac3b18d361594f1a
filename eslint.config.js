const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['api', 'services'],
  ['utils'],
  ['i18n', 'theme'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  toPaths(LAYERS.slice(0, index + 1).flat()).map((from) => ({
    target: toPaths(layer),
    from,
    // The API's types have no runtime code, so any layer may use them.
    except: from === './src/api' ? ['./types.ts'] : [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'test-results', 'src/api/schema.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: toPaths(LAYERS.flat()), from: './src/navigation', except: ['./routes.ts'] },
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './src/testing'] },
          ],
        },
      ],
    },
  },
  // Playwright's `use` is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
