const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['src', 'test', 'dev', 'bench', 'scripts'].map((name) => `<rootDir>/${name}`),
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transform: { '\\.m?[jt]sx?$': '<rootDir>/test/transformer.js' },
  // A global lookup in Jest's sandbox is slow; an injected global is a local variable.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Reflect', 'String', 'Symbol'],
};

/** `*.test.ts`: logic that needs no React Native. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!d3-)'],
};

/** `*.test.tsx`: the rendered app, widgets and native adapters. */
function createPlatformProject(platform, testPathIgnorePatterns = []) {
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns,
    fakeTimers: { enableGlobally: true },
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
    // The library registers its cleanup hook on import, which must not be lazy.
    setupFilesAfterEnv: ['@testing-library/react-native'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|d3-))',
    ],
  };
}

module.exports = {
  projects: [
    logicProject,
    createPlatformProject('ios'),
    // The screens share their code, so their detailed cases run once. The acceptance tests run twice.
    createPlatformProject('android', ['<rootDir>/test/screens']),
  ],
  // The default reserves one core, which leaves a single worker on two cores.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/sequencer.js',
  testTimeout: 60_000,
};
