import { rmSync, writeFileSync } from 'node:fs';
import { DEFAULT_IRA_LIMITS } from '../../domain/ira.js';
import { startPartnerProcess } from '../partner/startPartnerProcess.js';
import { startWithCleanup } from './cleanup.js';
import { findTradingTimeMs, openClock } from './clock.js';
import { openDataDirectory } from './dataDirectory.js';
import { createFaultSwitch } from './faultSwitch.js';
import { createTrackedMailer, startMailbox } from './mailbox.js';
import { moveClock, setClock } from './moveClock.js';
import { createPushRecorder } from './pushRecorder.js';
import { startServer } from './startServer.js';

const LIVE_REQUESTS_PER_MINUTE = 1200;

function buildSettings(isManual, overrides) {
  return {
    trustedProxyCount: 0,
    iraLimits: DEFAULT_IRA_LIMITS,
    supportEmail: 'support@truepenny.example',
    requestsPerMinute: isManual ? null : LIVE_REQUESTS_PER_MINUTE,
    ...overrides,
  };
}

async function moveIntoTradingHours(sandbox) {
  const tradingTimeMs = findTradingTimeMs(sandbox.clock.now());
  if (tradingTimeMs > sandbox.clock.now()) await moveClock(sandbox, tradingTimeMs);
}

/**
 * Starts the sandbox partner, the mailbox and the real server, on one loopback port.
 * Returns { baseUrl, sandbox, restartServer, stop }. `sandbox` is what controls and seed steps take:
 * { context, clock, partner (its controls), mailer, mailbox, pushRecorder, faultSwitch, isManual }.
 *
 * `startMs` is the clock at a fresh start. Without it, a live clock starts in trading hours.
 * `seed(sandbox)` runs on a fresh start only.
 */
export function startStack({
  dataDirectory,
  logger,
  port = 0,
  isManual = false,
  startMs,
  settings,
  seed,
  attachWebApp,
  startPartner = startPartnerProcess,
  partnerOptions,
  partnerTimeoutMs,
}) {
  return startWithCleanup(async (addCleanup) => {
    const { paths, isFresh, releaseLock } = openDataDirectory(dataDirectory);
    addCleanup(releaseLock);
    if (isFresh && seed) writeFileSync(paths.seedingMarker, '');
    const clock = openClock(paths.clock, startMs ?? findTradingTimeMs(Date.now()));

    async function prepare(sandbox) {
      if (isFresh) await seed?.(sandbox);
      if (!isManual && startMs === undefined) await moveIntoTradingHours(sandbox);
      await setClock(sandbox, clock.now(), !isManual);
      rmSync(paths.seedingMarker, { force: true });
    }

    const { baseUrl, apiKey, controls, stop } = await startPartner({
      ...partnerOptions,
      filePath: paths.partnerDatabase,
      isManual,
      startMs: clock.startMs,
      clockSetting: clock.getSetting(),
    });
    addCleanup(stop);
    const mailbox = await startMailbox(clock);
    addCleanup(mailbox.stop);
    const mailer = createTrackedMailer(mailbox.url);
    addCleanup(mailer.waitForDeliveries);

    const standIns = {
      ...{ clock, mailbox, mailer, isManual },
      partner: controls,
      pushRecorder: createPushRecorder(),
      faultSwitch: createFaultSwitch(),
    };
    const serverOptions = {
      databasePath: paths.serverDatabase,
      partnerLink: { baseUrl, apiKey, timeoutMs: partnerTimeoutMs },
      settings: buildSettings(isManual, settings),
      logger,
      attachWebApp,
    };
    let server = await startServer(standIns, { ...serverOptions, port, prepare });
    addCleanup(() => server.stop());

    return {
      baseUrl: server.baseUrl,
      get sandbox() {
        return server.sandbox;
      },
      /** Restarts the server on the same port and database. The partner keeps running. */
      async restartServer({ whileStopped } = {}) {
        await server.stop();
        whileStopped?.();
        server = await startServer(standIns, {
          ...serverOptions,
          port: Number(new URL(server.baseUrl).port),
        });
      },
    };
  });
}
