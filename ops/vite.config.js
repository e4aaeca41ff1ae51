import { mergeConfig } from 'vite';
import { createWebBuildConfig } from './webBuildConfig.js';

export default mergeConfig(createWebBuildConfig({ isDevelopment: false }), {
  root: import.meta.dirname,
  base: '/ops/',
  build: { outDir: '../dist/ops', emptyOutDir: true },
});
