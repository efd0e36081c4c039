const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it, and from the leaves.
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'documents', 'domain'];
const LEAVES = ['types', 'constants', 'utils', 'locales'];
const TOOLING = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const PURE_LAYERS = ['documents', 'domain'];
const PLATFORM_PACKAGES = '^(react|expo|@expo|@react-|@tanstack|axios|drizzle-orm|node:)';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

function restrictImports(files, forbiddenDirectories, isPure = false) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join('|')})/`,
      message: 'See the import order in docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Use the @/ alias outside the current directory.' },
    ...(isPure
      ? [{ regex: PLATFORM_PACKAGES, message: 'This layer uses no React, Expo or I/O.' }]
      : []),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server/', 'types/api.ts', '**/dist/', '**/.expo/', '.cache/', 'test-results/'] },
  expoConfig,
  {
    // TypeScript checks these, much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts'], TOOLING),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      [...LAYERS.slice(0, index), ...TOOLING],
      PURE_LAYERS.includes(layer),
    ),
  ),
  ...LEAVES.map((leaf) => restrictImports([`${leaf}/**`], [...LAYERS, ...TOOLING])),
]);
