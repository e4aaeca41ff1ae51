import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { transformWithOxc } from 'vite';

// Drawing and navigation libraries ship their browser builds as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };
const PROJECT_SOURCE_FILTER = { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } };

// React Native keeps JSX in .js files, which Vite does not expect.
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: PROJECT_SOURCE_FILTER,
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// Without this, Reanimated cannot see what a worklet depends on, and its animation never runs.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: { ...PROJECT_SOURCE_FILTER, code: 'react-native-reanimated' },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code, map };
    },
  },
};

/** The Vite settings that run React Native components in a browser. */
export function createWebBuildConfig({ isDevelopment }) {
  const define = { global: 'globalThis', __DEV__: String(isDevelopment) };
  return {
    configFile: false,
    logLevel: 'warn',
    plugins: [jsxPlugin, workletsPlugin, react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
      },
    },
    build: { chunkSizeWarningLimit: 4000, rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
}
