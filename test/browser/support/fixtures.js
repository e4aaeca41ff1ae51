import { test as baseTest, expect } from '@playwright/test';
import { attachWebApp } from '../../../dev/browser/attachWebApp.js';
import { startTestStack } from '../../support/testStack.js';
import { createAppDriver } from './appDriver.js';

/** Each test gets its own server and sandbox partner, and fails on any uncaught page error. */
export const test = baseTest.extend({
  stackOptions: [{}, { option: true }],

  async stack({ stackOptions }, runTest) {
    const stack = await startTestStack({ ...stackOptions, attachWebApp });
    await runTest(stack);
    await stack.stop();
  },

  async app({ page, stack }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(createAppDriver(page, stack));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
