const onNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/test/support/transform.js' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  projects: [{ ...onNode, displayName: 'unit', testMatch: ['<rootDir>/**/__tests__/*.test.ts'] }],
};
