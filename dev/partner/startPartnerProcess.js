import { fork } from 'node:child_process';
import { once } from 'node:events';
import { PartnerRefusal } from './errors.js';

function restoreError({ status, code, message }) {
  return status ? new PartnerRefusal(status, code, message) : new Error(message);
}

/** Like startPartner, but in a process of its own, whose controls return promises. */
export async function startPartnerProcess(options) {
  const child = fork(new URL('./processMain.js', import.meta.url), { execArgv: [] });
  const pendingCalls = new Map();
  let callCount = 0;

  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) reject(restoreError(error));
    else resolve(result);
  });
  const exit = once(child, 'exit').then(([exitCode, signal]) => {
    const error = new Error(`The sandbox partner exited with ${signal ?? `code ${exitCode}`}`);
    for (const { reject } of pendingCalls.values()) reject(error);
  });

  function callChild(name, input) {
    callCount += 1;
    const id = callCount;
    return new Promise((resolve, reject) => {
      pendingCalls.set(id, { resolve, reject });
      child.send({ id, name, input }, (error) => error && reject(error));
    });
  }

  async function stop() {
    if (child.connected) child.disconnect();
    await exit;
  }

  try {
    const { baseUrl, apiKey, controlNames } = await callChild('start', options);
    const controls = Object.fromEntries(
      controlNames.map((name) => [name, (input) => callChild(name, input)]),
    );
    return { baseUrl, apiKey, controls, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
