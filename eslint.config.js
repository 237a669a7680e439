const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const LEAF_DIRECTORIES = ['styles', 'translations', 'data', 'domain'];

/** For each directory of `src`, the sibling directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'state', 'hooks', 'components', 'art', 'services', ...LEAF_DIRECTORIES],
  screens: ['navigation', 'state', 'hooks', 'components', 'art', ...LEAF_DIRECTORIES],
  state: ['usecases', 'storage', 'services', 'hooks', ...LEAF_DIRECTORIES],
  usecases: ['storage', 'services', 'widgets', ...LEAF_DIRECTORIES],
  adapters: ['services', 'widgets', 'art', ...LEAF_DIRECTORIES],
  storage: ['services', 'domain'],
  services: ['domain'],
  components: ['hooks', 'art', ...LEAF_DIRECTORIES],
  widgets: ['art', ...LEAF_DIRECTORIES],
  hooks: LEAF_DIRECTORIES,
  art: ['hooks', ...LEAF_DIRECTORIES],
  styles: ['domain'],
  translations: ['domain', 'data'],
  domain: ['data'],
  data: [],
};

const directoryNames = Object.keys(ALLOWED_IMPORTS);
const layerZones = directoryNames.map((directoryName) => ({
  target: `./src/${directoryName}`,
  from: directoryNames
    .filter((name) => name !== directoryName && !ALLOWED_IMPORTS[directoryName].includes(name))
    .map((name) => `./src/${name}`),
  message: 'See the import direction in docs/architecture.md.',
}));

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  { ignores: ['**/dist/', 'output/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './e2e', './bench', './scripts'],
              message: 'The release bundle must not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      'src/domain/**/*.ts',
      'src/translations/**/*.ts',
      'src/usecases/**/*.ts',
      'src/widgets/timeline/**/*.ts',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo/|@react-)',
              message: 'This directory must run without React, React Native and Expo.',
            },
          ],
        },
      ],
    },
  },
]);
