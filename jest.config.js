const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages are published as ES modules, so Babel must transform them too.
const ESM_PACKAGES = ['@shopify/flash-list', 'uuid', '@formatjs'];

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/jest.setup.js'],
    clearMocks: true,
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // The first render in a suite also transforms React Native's lazily imported modules.
  testTimeout: 60_000,
};
