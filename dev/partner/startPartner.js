import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { readClock } from '../stack/clock.js';
import { closeHttpServer, listenOnLoopback } from '../stack/loopback.js';
import { createPartner } from './createPartner.js';
import { createPartnerApp } from './httpApi.js';
import { importHistory } from './recorded/importHistory.js';

const LIVE_TICK_INTERVAL_MS = 500;

/**
 * Serves the sandbox partner on a free loopback port, in this process. `options` are those of
 * createPartner, with a `clockSetting` in place of the clock, and an optional `historyDirectory`.
 * Returns { baseUrl, apiKey, controls, stop }.
 */
export async function startPartner({ clockSetting, ...options }) {
  if (options.historyDirectory) await importHistory(options);
  let currentSetting = clockSetting;
  const partner = createPartner({ ...options, clock: { now: () => readClock(currentSetting) } });
  const apiKey = randomUUID();
  const httpServer = createServer(createPartnerApp(partner, apiKey));
  const baseUrl = await listenOnLoopback(httpServer);
  const timer = options.isManual
    ? null
    : setInterval(partner.controls.runDueWork, LIVE_TICK_INTERVAL_MS);

  function setClock(setting) {
    currentSetting = setting;
  }

  async function stop() {
    clearInterval(timer);
    await closeHttpServer(httpServer);
    partner.close();
  }

  return { baseUrl, apiKey, controls: { ...partner.controls, setClock }, stop };
}
