// Runs the real Sentry SDK. Without its native module it sends each event with fetch.
/* global ErrorUtils */
import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../../device/crashReporter.js';

const sendEnvelope = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response());

async function readSentEvent() {
  await Sentry.flush();
  const [, { body }] = sendEnvelope.mock.lastCall;
  const [, , eventJson] = body.split('\n');
  return JSON.parse(eventJson);
}

test('without a DSN, Sentry is not started', () => {
  createCrashReporter(null).captureError(new Error('Unreported'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let crashReporter;

  beforeAll(() => {
    // In a debug build Sentry would also ask Metro to symbolicate each stack.
    globalThis.__DEV__ = false;
    ErrorUtils.setGlobalHandler(() => {});
    crashReporter = createCrashReporter('https://publickey@sentry.invalid/1');
  });

  beforeEach(() => {
    Sentry.getIsolationScope().clearBreadcrumbs();
  });

  afterAll(() => Sentry.close());

  test('an unhandled error is sent', async () => {
    await ErrorUtils.getGlobalHandler()(new TypeError('quote is undefined'), false);
    const { exception } = await readSentEvent();
    expect(exception.values).toMatchObject([{ type: 'TypeError', value: 'quote is undefined' }]);
  });

  test('failed calls are the only breadcrumbs', async () => {
    Sentry.addBreadcrumb({ category: 'console', message: 'ssn 123-45-6789' });
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: 'https://api.example/orders/1' } });
    Sentry.addBreadcrumb({ category: 'touch', message: 'Cash available: $40.00' });
    crashReporter.recordFailedCall({ endpoint: 'placeOrder', status: 422, body: { ssn: '1' } });
    crashReporter.captureError(new Error('After a failed call'));
    const { breadcrumbs } = await readSentEvent();
    expect(breadcrumbs.map(({ data }) => data)).toEqual([{ endpoint: 'placeOrder', status: 422 }]);
  });

  test.each([
    '123-45-6789',
    '123456789',
    '482913',
    'ada@example.com',
    'https://api.example/api/orders/42',
    'Zm9vYmFyZm9vYmFyZm9vYmFyZm9vYmFyZm9vYmFy_-x',
  ])('%s is redacted from an error message', async (sensitiveText) => {
    crashReporter.captureError(new Error(`Rejected ${sensitiveText} here`));
    const { exception } = await readSentEvent();
    expect(exception.values[0].value).toBe('Rejected [redacted] here');
  });

  test('the values of a thrown plain object are not sent', async () => {
    crashReporter.captureError({ legalName: 'Ada Lovelace' });
    const eventJson = JSON.stringify(await readSentEvent());
    expect(eventJson).toContain('legalName');
    expect(eventJson).not.toContain('Lovelace');
  });
});
