// The server is native ES modules, which Jest's React Native preset cannot load in its own process.
import { startTestStack } from '../../support/testStack.js';

const stack = await startTestStack({ symbols: ['INTC', 'BTC-USD'], historyYears: 1 });
process.on('disconnect', async () => {
  await stack.stop();
  process.exit(0);
});
process.send(stack.baseUrl);
