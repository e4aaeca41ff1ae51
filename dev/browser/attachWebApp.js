import { fileURLToPath } from 'node:url';
import express from 'express';
import { build, createServer, mergeConfig } from 'vite';
import { createWebBuildConfig } from '../../ops/webBuildConfig.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const PAGE_FILES = { '/': 'dev/browser/index.html', '/ops': 'ops/index.html' };

function routeToPageFile(request, _response, next) {
  const pageFile = PAGE_FILES[request.path.replace(/(.)\/$/, '$1')];
  if (pageFile) request.url = request.originalUrl = `/${pageFile}`;
  next();
}

/** Serves the pages from source, with hot reload. Mount it after /api and /sandbox. */
export async function attachWebApp(app, httpServer) {
  const pageFiles = Object.values(PAGE_FILES);
  const vite = await createServer(
    mergeConfig(createWebBuildConfig({ isDevelopment: true }), {
      root: PROJECT_DIRECTORY,
      appType: 'mpa',
      optimizeDeps: { entries: pageFiles },
      server: {
        middlewareMode: true,
        hmr: { server: httpServer },
        warmup: { clientFiles: pageFiles },
        watch: { ignored: ['**/.data/**', '**/android/**', '**/ios/**', '**/dist/**'] },
      },
    }),
  );
  app.use(routeToPageFile, vite.middlewares);
  return { close: () => vite.close() };
}

/** Builds the pages as for production, for browser tests and benchmarks. */
export function buildWebApp(outputDirectory) {
  return build(
    mergeConfig(createWebBuildConfig({ isDevelopment: false }), {
      root: PROJECT_DIRECTORY,
      build: { outDir: outputDirectory, rolldownOptions: { input: Object.values(PAGE_FILES) } },
    }),
  );
}

/** Returns an attachWebApp() that serves what buildWebApp() wrote. */
export function createBuiltWebApp(outputDirectory) {
  return async (app) => {
    app.use(routeToPageFile, express.static(outputDirectory));
    return { close: () => {} };
  };
}
