import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { startPartner as startPartnerInProcess } from '../../dev/partner/startPartner.js';
import { startWithCleanup } from '../../dev/stack/cleanup.js';
import { createClockSetting } from '../../dev/stack/clock.js';
import { startMailbox } from '../../dev/stack/mailbox.js';
import { systemClock } from '../../server/clock.js';
import { DEFAULT_SYMBOLS } from './testStack.js';

const ENTRY_PATH = fileURLToPath(new URL('../../server/main.js', import.meta.url));

/**
 * Starts what the production server connects to: a sandbox partner on the real clock, which fills
 * nothing until told, and a mailbox. Returns { environment, partner (its controls), mailbox,
 * directory, stop }. Only tokens are sure to be trading, since the clock is real.
 */
export function startProductionServices({
  startPartner = startPartnerInProcess,
  ...partnerOptions
} = {}) {
  return startWithCleanup(async (addCleanup) => {
    const directory = mkdtempSync(join(tmpdir(), 'truepenny-production-'));
    addCleanup(() => rmSync(directory, { recursive: true, force: true }));
    const nowMs = Date.now();
    const partner = await startPartner({
      filePath: join(directory, 'partner.db'),
      isManual: true,
      startMs: nowMs,
      clockSetting: createClockSetting(nowMs, true),
      symbols: DEFAULT_SYMBOLS,
      historyFrom: `${new Date(nowMs).getUTCFullYear() - 2}-01-01`,
      ...partnerOptions,
    });
    addCleanup(partner.stop);
    const mailbox = await startMailbox(systemClock);
    addCleanup(mailbox.stop);

    const environment = {
      PORT: '0',
      DATABASE_PATH: join(directory, 'truepenny.db'),
      PARTNER_URL: partner.baseUrl,
      PARTNER_API_KEY: partner.apiKey,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'no-reply@truepenny.example',
      SUPPORT_EMAIL: 'support@truepenny.example',
    };
    return { environment, directory, mailbox, partner: partner.controls };
  });
}

/**
 * Runs server/main.js in a process of its own. Resolves to { baseUrl, pid, logLines, stop } once it
 * listens, or rejects with its error output. `stop(signal)` resolves to the exit code.
 */
export function startProductionServer(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], { env: environment });
  const exit = once(child, 'close').then(([exitCode]) => exitCode);
  const logLines = [];
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exit;
  }

  return new Promise((resolve, reject) => {
    exit.then((exitCode) =>
      reject(new Error(`Server exited with code ${exitCode}: ${errorOutput}`)),
    );
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      if (!line.includes('"Server listening"')) return;
      const { host, port } = JSON.parse(line);
      resolve({ baseUrl: `http://${host}:${port}`, pid: child.pid, logLines, stop });
    });
  });
}
