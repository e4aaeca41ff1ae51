export { buildWebAppIfStale as default } from '../../../dev/browser/attachWebApp.js';
