import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^@hemlore/(dev|e2e|bench)|(^|/)(dev|e2e|bench|test)/',
  message: 'Production code must not import from dev/, e2e/, bench/ or test/.',
};
const RAW_PRIMITIVE_IMPORTS = [
  { name: 'react-native', importNames: ['Text', 'TextInput', 'Image', 'Alert'], message: 'Use components/ui.' },
  { name: 'expo-image', importNames: ['Image'], message: 'Use components/ui.' },
];
const STORE_HOOK_IMPORTS = [
  { name: 'react', importNames: ['useSyncExternalStore'], message: 'Use useStoreSnapshot.' },
  { name: 'react-redux', importNames: ['useSelector'], message: 'Use useAppSelector.' },
];

function restrictImports(workspaceNames, paths = []) {
  const workspaceImports = {
    regex: `^(@hemlore/|(\\.\\./)+)(${workspaceNames.join('|')})(/|$)`,
    message: 'Imports run one way: dev, e2e, bench → mobile, server → contract.',
  };
  return { 'no-restricted-imports': ['error', { paths, patterns: [TOOLING_IMPORTS, workspaceImports] }] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/playwright-report/']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.strict] },
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/no-unused-vars': 'off',
      // tsc reports these faults, and the rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  { files: ['contract/src/**'], rules: restrictImports(['mobile', 'server']) },
  { files: ['server/src/**'], rules: restrictImports(['mobile']) },
  {
    files: ['mobile/index.tsx', 'mobile/{app,components,src}/**'],
    rules: restrictImports(['server'], [...RAW_PRIMITIVE_IMPORTS, ...STORE_HOOK_IMPORTS]),
  },
  { files: ['mobile/src/store/**'], rules: restrictImports(['server'], RAW_PRIMITIVE_IMPORTS) },
  {
    files: ['mobile/components/ui/**', 'mobile/src/platform/**'],
    rules: restrictImports(['server'], STORE_HOOK_IMPORTS),
  },
  {
    files: ['mobile/{app,components,src}/**'],
    ignores: ['mobile/src/styles/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Use a colour token from src/styles.',
        },
      ],
    },
  },
  {
    files: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright fixtures call a function named `use`, which is not React's hook, and must destructure their argument.
  {
    files: ['e2e/**', 'bench/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
