// These packages ship ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sentry/react-native',
  'd3-[^/]+',
  'immer',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/app/support/resolver.cjs',
    roots: ['<rootDir>/test/app'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

// With an empty cache, loading index.js includes transforming the whole app.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
