const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each shipped folder, and the folders that it may import besides itself. */
const MAY_IMPORT = {
  app: ['components', 'hooks', 'utils', 'constants', 'domain'],
  components: ['hooks', 'utils', 'constants', 'domain'],
  hooks: ['stores', 'services', 'utils', 'constants', 'domain'],
  stores: ['services', 'constants', 'domain'],
  services: ['utils', 'constants', 'domain'],
  utils: ['constants', 'domain'],
  constants: ['domain'],
  domain: [],
  functions: ['constants', 'domain'],
  admin: ['constants', 'domain'],
};
const UNSHIPPED = ['dev', 'test', 'bench', 'scripts'];
const TESTS = ['test/**', '**/__tests__/**'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...Object.keys(MAY_IMPORT), ...UNSHIPPED].filter(
    (folder) => folder !== target && !allowed.includes(folder),
  ),
  message: `${target}/ may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const FIREBASE = ['firebase', 'firebase/*', 'firebase-admin/*', 'firebase-functions/*'];
const DEVICE = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-crypto',
  'expo-haptics',
  'expo-image-*',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sms',
  'expo-task-manager',
];
const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  { ignores: ['**/lib/', '**/.expo/', '.cache/', '**/dist/', 'screenshots/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // The type check covers these, and they make ESLint parse every dependency.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: '*.tsx', from: UNSHIPPED }] },
      ],
    },
  },
  {
    files: Object.keys(MAY_IMPORT).map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: { 'no-console': 'error' },
  },
  {
    files: ['{app,components,hooks,stores,utils,constants}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbid([...FIREBASE, ...DEVICE], 'Only services/ calls Firebase or a device API.'),
  },
  {
    files: ['domain/**/*.ts'],
    rules: forbid([...FIREBASE, 'react', 'react-*', 'expo', 'expo-*'], 'domain/ stays pure.'),
  },
  // These read their settings at run time, on Node.
  { files: ['functions/**', 'app.config.ts'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
