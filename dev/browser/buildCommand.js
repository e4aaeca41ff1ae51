// Builds the pages, optimized as for a release, into the directory that the argument names.
import { build, mergeConfig } from 'vite';
import { createWebBuildConfig } from '../../ops/webBuildConfig.js';
import { PAGE_FILES, PROJECT_DIRECTORY } from './pages.js';

// Fixed names overwrite the last build in place, which another running copy may be serving.
const OUTPUT_NAMES = {
  entryFileNames: 'assets/[name].js',
  chunkFileNames: 'assets/[name].js',
  assetFileNames: 'assets/[name][extname]',
};

await build(
  mergeConfig(createWebBuildConfig({ isDevelopment: false }), {
    root: PROJECT_DIRECTORY,
    build: {
      outDir: process.argv[2],
      emptyOutDir: false,
      rolldownOptions: { input: Object.values(PAGE_FILES), output: OUTPUT_NAMES },
    },
  }),
);
