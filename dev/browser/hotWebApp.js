import { createServer, mergeConfig } from 'vite';
import { createWebBuildConfig } from '../../ops/webBuildConfig.js';
import { PAGE_FILES, PROJECT_DIRECTORY, SOURCE_DIRECTORIES, routeToPageFile } from './pages.js';

/** Serves the pages from source, with hot reload and React's development checks. */
export async function attachHotWebApp(app, httpServer) {
  const vite = await createServer(
    mergeConfig(createWebBuildConfig({ isDevelopment: true }), {
      root: PROJECT_DIRECTORY,
      appType: 'mpa',
      optimizeDeps: { entries: Object.values(PAGE_FILES) },
      server: {
        middlewareMode: true,
        hmr: { server: httpServer },
        fs: { allow: [...SOURCE_DIRECTORIES, 'node_modules'] },
        watch: { ignored: ['**/.data/**', '**/android/**', '**/ios/**', '**/dist/**'] },
      },
    }),
  );
  app.use(routeToPageFile, vite.middlewares);
  return { close: () => vite.close() };
}
