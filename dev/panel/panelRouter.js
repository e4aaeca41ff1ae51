import { fileURLToPath } from 'node:url';
import express from 'express';
import { getPanelState } from './panelState.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('./public', import.meta.url));
const FONT_DIRECTORY = fileURLToPath(new URL('../../assets/fonts', import.meta.url));

export function createPanelRouter(sandbox) {
  return express
    .Router()
    .get('/', (_request, response) => response.sendFile('index.html', { root: PUBLIC_DIRECTORY }))
    .get('/state', async (_request, response) => response.json(await getPanelState(sandbox)))
    .use('/panel', express.static(PUBLIC_DIRECTORY))
    .use('/fonts', express.static(FONT_DIRECTORY));
}
