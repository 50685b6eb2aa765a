const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

const support = (file) => `<rootDir>/test/support/${file}`;

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  // A global is slow to look up inside Jest's sandbox.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array'],
};

const onNode = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': support('transform.js') },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

/** Large libraries that need nothing of Babel's: neither Flow nor Expo's plugins. */
const PLAIN_LIBRARIES =
  '/(@firebase/firestore|expo-router/build|marked|react-native-(reanimated|screens|svg)|Renderer/implementations)/.*\\.[jt]sx?$';

function onPhone({ watchPlugins, ...preset }) {
  const define = { 'process.env.EXPO_OS': JSON.stringify(preset.haste.defaultPlatform) };
  return {
    ...preset,
    ...shared,
    transform: { [PLAIN_LIBRARIES]: [support('transform.js'), { define }], ...preset.transform },
    // Firestore's phone build and react-native-marked's dependencies ship only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@firebase/firestore|marked|github-slugger|@jsamr|'),
    ),
    moduleNameMapper: {
      // Expo Router imports this for toolbars that the app doesn't use, and it takes a second to load.
      '^@expo/ui/jetpack-compose$': support('empty-module.js'),
      ...preset.moduleNameMapper,
    },
    resolver: support('resolver.js'),
    testEnvironment: support('phone-environment.js'),
    setupFilesAfterEnv: [
      support('own-project.ts'),
      support('indexes/watch-app.ts'),
      support('phone-setup.ts'),
      support('database-setup.ts'),
    ],
  };
}

module.exports = {
  // Each further worker makes the Functions emulator start more processes, of 150 MB each.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'unit', testMatch: ['<rootDir>/**/__tests__/*.test.ts'] },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{server,rules,browser}/*.test.ts'],
      setupFilesAfterEnv: [
        support('server-setup.ts'),
        support('indexes/watch-server.ts'),
        support('database-setup.ts'),
      ],
    },
    {
      ...onPhone(android),
      displayName: 'android',
      testMatch: ['<rootDir>/test/{acceptance,screens}/*.test.tsx'],
    },
    {
      ...onPhone(ios),
      displayName: 'ios',
      testMatch: ['<rootDir>/test/acceptance/[0-9]*.test.tsx'],
    },
  ],
};
