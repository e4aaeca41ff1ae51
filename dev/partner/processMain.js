// The child process of startPartnerProcess. It answers each message { id, name, input }.
import { startPartner } from './startPartner.js';

let controls;

async function runCall(name, input) {
  if (name !== 'start') return controls[name](input);
  const { baseUrl, apiKey, ...partner } = await startPartner(input);
  controls = partner.controls;
  return { baseUrl, apiKey, controlNames: Object.keys(controls) };
}

process.on('message', async ({ id, name, input }) => {
  const reply = await runCall(name, input).then(
    (result) => ({ id, result }),
    ({ status, code, message }) => ({ id, error: { status, code, message } }),
  );
  process.send(reply, (error) => error && process.exit());
});

// The channel closes when the parent stops or dies. Every transaction has committed by then.
process.on('disconnect', () => process.exit());

// Ctrl-C reaches the whole process group, and the parent needs the partner until it has stopped.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
