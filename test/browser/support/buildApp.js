import { fileURLToPath } from 'node:url';
import { buildWebApp } from '../../../dev/browser/attachWebApp.js';

export const BUILT_APP_DIRECTORY = fileURLToPath(
  new URL('../../../dist/browser-tests', import.meta.url),
);

export default async function buildApp() {
  await buildWebApp(BUILT_APP_DIRECTORY);
}
