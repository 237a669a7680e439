const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['src', 'test', 'dev', 'bench', 'scripts'].map((name) => `<rootDir>/${name}`),
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
};

/** `*.test.ts`: logic that needs no React Native. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!d3-)'],
};

/** `*.test.tsx`: screens and native adapters, once for each platform. */
const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  fakeTimers: { enableGlobally: true },
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|d3-))',
  ],
}));

module.exports = { projects: [logicProject, ...platformProjects], testTimeout: 60_000 };
