import { test as baseTest, expect } from '@playwright/test';
import { createBuiltWebApp } from '../../../dev/browser/attachWebApp.js';
import { startTestStack } from '../../support/testStack.js';
import { createAppDriver } from './appDriver.js';
import { BUILT_APP_DIRECTORY } from './buildApp.js';

/** Each test gets its own server and sandbox partner, and fails on any uncaught page error. */
export const test = baseTest.extend({
  stackOptions: [{}, { option: true }],

  async stack({ stackOptions }, runTest) {
    const attachWebApp = createBuiltWebApp(BUILT_APP_DIRECTORY);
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
