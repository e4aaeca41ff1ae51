import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
export const PAGE_FILES = { '/': 'dev/browser/index.html', '/ops': 'ops/index.html' };
export const SOURCE_DIRECTORIES = ['src', 'domain', 'ops', 'dev/browser', 'assets'];

export function findPageFile(request) {
  return PAGE_FILES[request.path.replace(/(.)\/$/, '$1')];
}

export function routeToPageFile(request, _response, next) {
  const pageFile = findPageFile(request);
  if (pageFile) request.url = request.originalUrl = `/${pageFile}`;
  next();
}
