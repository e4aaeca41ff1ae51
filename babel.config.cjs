const { join } = require('node:path');
const { readVariables, resolveBundleSettings } = require('./bundleSettings.cjs');

const SETTINGS_MODULE_PATH = join(__dirname, 'device', 'settings.js');

function createSettingsOverride(api) {
  const settings = resolveBundleSettings(readVariables(), {
    isRelease: !api.env('development'),
    platform: api.caller((caller) => caller?.platform),
  });
  return {
    test: (filePath) => filePath === SETTINGS_MODULE_PATH,
    plugins: [['transform-define', { process: { env: settings } }]],
  };
}

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Jest has a real process.env, which its tests set at run time.
  overrides: api.env('test') ? [] : [createSettingsOverride(api)],
});
