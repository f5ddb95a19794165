const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of src/ that each directory may import, besides itself, errors/ and encoding/. */
const ALLOWED_LAYERS = {
  encoding: [],
  errors: [],
  engines: [],
  formats: ['engines'],
  services: [],
  storage: ['services', 'engines'],
  sessions: ['engines', 'storage', 'services'],
  i18n: ['services', 'storage'],
  ui: ['i18n', 'services'],
};
const REACT_FREE_LAYERS = ['encoding', 'errors', 'engines', 'formats', 'sessions', 'storage'];

const layerZones = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, 'errors', 'encoding', ...allowedLayers])].map((name) => `./${name}`),
}));
const releaseZone = { target: ['./src', './modules/database-driver/src'], from: ['./dev', './test', './bench'] };

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'dist', '.output', '**/.expo', '**/target', '**/generated', 'dev/.data']),
  expoConfig,
  {
    // TypeScript reports the same faults, and these rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'modules/database-driver/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'WebAssembly'].map((name) => ({ name, message: 'Hermes does not provide it.' })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Network access goes through Services, where tests observe it.',
        })),
      ],
      // The testing library and the browser honor these attributes, so no test fails on them.
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView)$/] > [name.name="aria-label"]',
          message: 'React Native ignores aria-label on this component. Use accessibilityLabel.',
        },
        {
          selector: 'JSXOpeningElement[name.name="Text"] > [name.name="aria-live"]',
          message: 'React Native ignores aria-live on Text. Use accessibilityLiveRegion.',
        },
      ],
    },
  },
  {
    files: REACT_FREE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)(-|$)' }] }],
    },
  },
]);
