const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The phone presets would otherwise resolve uuid to ES modules, which Jest does not load.
    '^uuid$': require.resolve('uuid'),
  },
  modulePathIgnorePatterns: [
    '<rootDir>/server/',
    '<rootDir>/dev/package.json',
    '<rootDir>/.cache/',
  ],
};

const nodeProject = {
  ...shared,
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/setupNode.ts'],
};

/** Screens, components and the Expo device implementations run under both phone presets. */
function buildPhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/services/device/', '/test/integration/'],
    },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
  ],
};
