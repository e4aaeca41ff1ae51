const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { readVariables } = require('./bundleSettings.cjs');

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    // Babel inlines the settings, and Metro's cache key would not otherwise change with them.
    cacheVersion: JSON.stringify(readVariables()),
  }),
);
