import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import PdfDocument from 'pdfkit';
import { changeCash } from '../../server/cash/cash.js';
import renderStatementPdf from '../../server/statements/statementPdf.js';
import { startTestStack } from '../support/testStack.js';

let stack;
let investor;
let statementsPath;

async function postEntryAt(now, entry) {
  await stack.sandbox.post('/clock', { now });
  const { context } = stack;
  await context.db.write(() =>
    changeCash(context, investor.accountId, { entry: { description: entry.kind, ...entry } }),
  );
}

const getStatements = (path = '') => investor.api.get(statementsPath + path);

before(async () => {
  stack = await startTestStack({ symbols: ['AAPL'], historyYears: 0 });
  investor = await stack.createInvestor({ cashCents: 1_000_00 });
  statementsPath = `/accounts/${investor.accountId}/statements`;
  // The last instant of January in New York, then the first of February.
  await postEntryAt('2027-02-01T04:59:59.999Z', { kind: 'dividend', amountCents: 2_00 });
  const monthStart = '2027-02-01T05:00:00.000Z';
  await postEntryAt(monthStart, { kind: 'interest', amountCents: 2_57, period: '2027-01' });
  await postEntryAt(monthStart, { kind: 'fee', amountCents: -50, period: '2027-01' });
  await postEntryAt('2027-04-02T15:00:00.000Z', { kind: 'dividend', amountCents: 9_00 });
});
after(() => stack.stop());

describe('statements', () => {
  test("each finished month opens with the previous month's closing cash", async () => {
    const { items } = await getStatements();
    assert.deepEqual(
      items.map((item) => [item.period, item.openingCashCents, item.closingCashCents]),
      [
        ['2027-03', 1_004_07, 1_004_07],
        ['2027-02', 1_002_00, 1_004_07],
        ['2027-01', 0, 1_002_00],
      ],
    );
  });

  test('opening cash plus the entries is the closing cash', async () => {
    for (const { period, openingCashCents, closingCashCents } of (await getStatements()).items) {
      const { items: entries } = await getStatements(`/${period}/entries`);
      const changeCents = entries.reduce((sum, { amountCents }) => sum + amountCents, 0);
      assert.equal(openingCashCents + changeCents, closingCashCents, period);
    }
  });

  test("January's interest and fee are in February, when they were posted", async () => {
    const { totalCentsByKind } = await getStatements('/2027-02');
    assert.deepEqual(totalCentsByKind, { interest: 2_57, fee: -50 });
  });

  test('entries of the same instant page without a gap or a repeat', async () => {
    const firstPage = await getStatements('/2027-02/entries?limit=1');
    const lastPage = await getStatements(`/2027-02/entries?limit=1&cursor=${firstPage.next}`);
    const kinds = [...firstPage.items, ...lastPage.items].map(({ kind }) => kind);
    assert.deepEqual([kinds, lastPage.next], [['interest', 'fee'], null]);
  });

  for (const period of ['2027-04', '2026-12', '2027-13', 'latest']) {
    test(`there is no statement for ${period}`, async () => {
      await assert.rejects(getStatements(`/${period}`), /returned 404/);
    });
  }

  test("another user's statements are not found", async () => {
    const { api } = await stack.createInvestor();
    for (const path of ['', '/2027-01', '/2027-01/entries', '/2027-01/pdf']) {
      assert.equal((await api.request('GET', statementsPath + path)).status, 404, path);
    }
  });
});

describe('the statement PDF', () => {
  /** Renders February with `changes` to its input, and resolves to each string that was drawn. */
  async function listDrawnText(t, { legalName = 'Jordan Ellis', entryCopyCount = 1 } = {}) {
    const { mock } = t.mock.method(PdfDocument.prototype, 'text');
    const { items } = await getStatements('/2027-02/entries');
    await renderStatementPdf({
      holder: { ...(await investor.api.get('/me')), legalName },
      statement: await getStatements('/2027-02'),
      entries: Array(entryCopyCount).fill(items).flat(),
    });
    return mock.calls.map((call) => call.arguments[0]);
  }

  test('is served as a named PDF file', async () => {
    const { headers, body } = await investor.api.request('GET', `${statementsPath}/2027-02/pdf`);
    assert.equal(headers.get('Content-Type'), 'application/pdf');
    assert.match(headers.get('Content-Disposition'), /truepenny-personal-2027-02\.pdf/);
    assert.match(body, /^%PDF-[^]*%%EOF\s*$/);
  });

  test('leads from opening to closing cash', async (t) => {
    const expected = 'Opening cash|$1,002.00|Interest|+$2.57|Fees|−$0.50|Closing cash|$1,004.07';
    assert.ok((await listDrawnText(t)).join('|').includes(expected));
  });

  test('repeats the column names on each page of a long month', async (t) => {
    const drawnText = await listDrawnText(t, { entryCopyCount: 35 });
    assert.equal(drawnText.filter((text) => text === 'Cash after').length, 3);
    assert.match(drawnText.at(-1), /Page 3 of 3$/);
  });

  for (const legalName of ['Nguyễn Thị O’Brien-Łęcka', 'Ольга Σοφία']) {
    test(`prints the name ${legalName}`, async (t) => {
      assert.ok((await listDrawnText(t, { legalName })).includes(legalName));
    });
  }

  for (const legalName of ['山田 太郎', 'محمد علي', 'प्रिया शर्मा']) {
    test(`identifies ${legalName} by email, since Inter lacks the script`, async (t) => {
      const drawnText = await listDrawnText(t, { legalName });
      assert.ok(drawnText.includes(investor.email) && !drawnText.includes(legalName));
    });
  }
});
