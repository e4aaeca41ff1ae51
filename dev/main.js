import pino from 'pino';
import { readEnvironment } from './environment.js';
import { startStack } from './stack/startStack.js';

function printAddresses({ baseUrl }) {
  console.log(`
Truepenny is running. Money and prices are simulated.

  App          ${baseUrl}
  Ops console  ${baseUrl}/ops
  Sandbox      ${baseUrl}/sandbox
`);
}

function startFromEnvironment() {
  const environment = readEnvironment(process.env);
  return startStack({
    port: environment.PORT,
    dataDirectory: environment.DATA_DIR,
    isManual: environment.SANDBOX_MODE === 'manual',
    startMs: environment.SANDBOX_NOW,
    logger: pino({ level: 'warn' }),
  });
}

// npm forwards Ctrl-C, so the signal can arrive twice. The listeners stay to absorb the second.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

try {
  const stack = await startFromEnvironment();
  printAddresses(stack);
  await stopSignal;
  await stack.stop();
  process.exit(0);
} catch (error) {
  const isPortInUse = error.code === 'EADDRINUSE';
  console.error(isPortInUse ? `Port ${error.port} is in use. Set PORT to a free one.` : error);
  process.exit(1);
}
