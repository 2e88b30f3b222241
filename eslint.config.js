const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');
const tseslint = require('typescript-eslint');

/** A layer imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'stores',
  'database',
  'device',
  'domain',
  'data',
  'models',
  'constants',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['src/App.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `src/${upperLayer}`)],
  message: `src/${layer} may import only from lower layers.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src', 'screens')).map((feature) => ({
  target: `src/screens/${feature}`,
  from: 'src/screens',
  except: [`./${feature}`],
  message: 'Move a component that two features share to src/components.',
}));

const productionZone = { target: ['src', 'index.ts'], from: ['dev', 'test', 'server', 'bench', 'scripts'] };

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', '__DEV__'],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
