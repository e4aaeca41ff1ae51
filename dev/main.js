import { parseArgs } from 'node:util';
import pino from 'pino';
import { attachWebApp, buildWebAppIfStale } from './browser/attachWebApp.js';
import { readEnvironment } from './environment.js';
import { seedSandbox } from './seed/seedSandbox.js';
import { TEST_LOGINS } from './seed/testLogins.js';
import { startStack } from './stack/startStack.js';

function printWelcome({ baseUrl }) {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ label, email }) => `  ${email.padEnd(24)}${label}`,
  );
  console.log(`
Truepenny is running. Money and prices are simulated.

  App          ${baseUrl}
  Ops console  ${baseUrl}/ops
  Sandbox      ${baseUrl}/sandbox

Test logins, each with the password ${TEST_LOGINS.investor.password}:

${loginLines.join('\n')}
`);
}

async function selectWebApp() {
  const { values } = parseArgs({ options: { hot: { type: 'boolean' } } });
  // Imported on demand, because loading Vite would slow every start.
  if (values.hot) return (await import('./browser/hotWebApp.js')).attachHotWebApp;
  buildWebAppIfStale().catch((error) => console.error(error.message));
  return attachWebApp;
}

async function startFromEnvironment() {
  const environment = readEnvironment(process.env);
  const historyDirectory = environment.SANDBOX_HISTORY;
  // Books made on simulated prices cannot continue on real ones, so each has its own default.
  const defaultDataDirectory = historyDirectory ? '.data/real-history' : '.data';
  return startStack({
    port: environment.PORT,
    dataDirectory: environment.DATA_DIR ?? defaultDataDirectory,
    isManual: environment.SANDBOX_MODE === 'manual',
    startMs: environment.SANDBOX_NOW,
    partnerOptions: { historyDirectory },
    seed: seedSandbox,
    attachWebApp: await selectWebApp(),
    logger: pino({ level: 'warn' }),
  });
}

// npm forwards Ctrl-C, so the signal can arrive twice. The listeners stay to absorb the second.
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

try {
  // A signal during startup ends the process at once, and the next start seeds again.
  const stack = await startFromEnvironment();
  const stopSignal = waitForStopSignal();
  printWelcome(stack);
  await stopSignal;
  await stack.stop();
  process.exit(0);
} catch (error) {
  const isPortInUse = error.code === 'EADDRINUSE';
  console.error(
    isPortInUse ? `Port ${error.port} is in use. Set PORT to a free one.` : error.message,
  );
  process.exit(1);
}
