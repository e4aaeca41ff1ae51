import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readVariables, resolveBundleSettings } from '../../bundleSettings.cjs';

const RELEASE = { isRelease: true, platform: 'ios' };

for (const apiUrl of [
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'https://api.example.com/api',
  'https://user:password@api.example.com',
]) {
  test(`a release build refuses APP_API_URL=${JSON.stringify(apiUrl)}`, () => {
    assert.throws(
      () => resolveBundleSettings({ APP_API_URL: apiUrl }, RELEASE),
      /APP_API_URL must be an https origin/,
    );
  });
}

test('a trailing slash is removed from APP_API_URL', () => {
  const settings = resolveBundleSettings({ APP_API_URL: 'https://api.example.com/' }, RELEASE);
  assert.equal(settings.APP_API_URL, 'https://api.example.com');
});

test('an empty APP_SENTRY_DSN is null', () => {
  const variables = { APP_API_URL: 'https://api.example.com', APP_SENTRY_DSN: '' };
  assert.equal(resolveBundleSettings(variables, RELEASE).APP_SENTRY_DSN, null);
});

for (const [platform, expected] of [
  ['android', 'http://10.0.2.2:3000'],
  ['ios', 'http://localhost:3000'],
]) {
  test(`a debug build for ${platform} defaults to the development server`, () => {
    assert.equal(resolveBundleSettings({}, { isRelease: false, platform }).APP_API_URL, expected);
  });
}

test("only the app's own variables are read from an env file", (context) => {
  const directory = mkdtempSync(join(tmpdir(), 'truepenny-env-'));
  context.after(() => rmSync(directory, { recursive: true }));
  const envFilePath = join(directory, '.env');
  writeFileSync(
    envFilePath,
    'PARTNER_API_KEY=secret\nAPP_API_URL=https://api.example.com\nAPP_SENTRY_DSN=\n',
  );
  assert.deepEqual(readVariables(envFilePath, {}), {
    APP_API_URL: 'https://api.example.com',
    APP_SENTRY_DSN: '',
  });
});
