import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { openDatabase } from '../../server/db/database.js';
import { SETTING_NAMES, readSettings } from '../../server/settings.js';
import { startProductionServer, startProductionServices } from '../support/productionServer.js';

const VALID_ENVIRONMENT = {
  DATABASE_PATH: 'truepenny.db',
  PARTNER_URL: 'https://partner.example',
  PARTNER_API_KEY: 'key',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Truepenny <no-reply@truepenny.example>',
  SUPPORT_EMAIL: 'support@truepenny.example',
};

async function startServices(testContext) {
  const services = await startProductionServices();
  testContext.after(services.stop);
  return services;
}

test('starting without settings names every missing one', async () => {
  await assert.rejects(startProductionServer({ SMTP_URL: '' }), ({ message }) => {
    for (const name of Object.keys(VALID_ENVIRONMENT))
      assert.ok(message.includes(`${name} is missing`), message);
    return true;
  });
});

test('.env.example lists every setting', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
  assert.deepEqual(
    SETTING_NAMES.filter((name) => !(name in example)),
    [],
  );
});

test('a partner address without TLS is refused', () => {
  const environment = { ...VALID_ENVIRONMENT, PARTNER_URL: 'http://partner.example' };
  assert.throws(() => readSettings(environment), /PARTNER_URL must use https/);
});

test('IRA_LIMITS adds a tax year and keeps the others', () => {
  const IRA_LIMITS = '{"2028":{"standardCents":800000,"age50Cents":910000}}';
  const { iraLimits } = readSettings({ ...VALID_ENVIRONMENT, IRA_LIMITS });
  assert.deepEqual(
    [iraLimits[2025].standardCents, iraLimits[2028].standardCents],
    [7_000_00, 8_000_00],
  );
});

test('a second server on the same database is refused, and the first keeps running', async (testContext) => {
  const { environment } = await startServices(testContext);
  const server = await startProductionServer(environment);
  testContext.after(() => server.stop());

  await assert.rejects(startProductionServer(environment), /is in use by another server/);
  assert.equal((await fetch(`${server.baseUrl}/api/health`)).status, 204);
});

test('a database from a newer release is refused', async (testContext) => {
  const { environment } = await startServices(testContext);
  const db = openDatabase(environment.DATABASE_PATH);
  await db.write(() => db.run("INSERT INTO schema_migrations VALUES ('999_future.sql')"));
  db.close();

  await assert.rejects(
    startProductionServer(environment),
    /newer release: migration 999_future.sql/,
  );
});
