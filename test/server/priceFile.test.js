import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { readPriceFile } from '../../server/history/readPriceFile.js';

const directory = mkdtempSync(join(tmpdir(), 'truepenny-prices-'));
after(() => rmSync(directory, { recursive: true }));

function readLines(lines) {
  const filePath = join(directory, 'prices.csv');
  writeFileSync(filePath, lines.join('\r\n'));
  return readPriceFile(filePath);
}

const HEADER = 'date,open,high,low,close,volume';
const FIRST_ROW = '2020-01-13,1200.5,1210,1190,1205.25,1500';
const SECOND_ROW = '2020-01-14,1206,1220,1201,1215,2000000';
const EXPECTED_BARS = [
  { date: '2020-01-13', open: '1200.5', high: '1210', low: '1190', close: '1205.25', volume: 1500 },
  { date: '2020-01-14', open: '1206', high: '1220', low: '1201', close: '1215', volume: 2e6 },
];

const EQUIVALENT_FILES = {
  'a clean file': [HEADER, FIRST_ROW, SECOND_ROW],
  'a byte-order mark and a title line': ['\uFEFFDaily prices', HEADER, FIRST_ROW, SECOND_ROW],
  'the newest row first': [HEADER, SECOND_ROW, FIRST_ROW],
  'a repeated row': [HEADER, FIRST_ROW, FIRST_ROW, SECOND_ROW],
  'empty and null rows': [
    ...[HEADER, '', FIRST_ROW, ',,,,,', SECOND_ROW],
    '2020-01-15,null,null,null,null,null',
  ],
  'dollar signs, thousands marks and reordered columns': [
    'Date, Close/Last, Vol., Open, High, Low',
    '01/13/2020,"$1,205.25",1.5K,"$1,200.50", $1210, $1190',
    '01/14/2020,"$1,215.00",2M,"$1,206", $1220, $1201',
  ],
  'semicolons and decimal commas': [
    'Date;Open;High;Low;Close;Volume',
    '13.01.2020;1.200,5;1.210;1190;1205,25;1.500',
    '14.01.2020;1.206;1.220;1201;1215;2.000.000',
  ],
};

for (const [description, lines] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads ${description}`, () => assert.deepEqual(readLines(lines), EXPECTED_BARS));
}

for (const dateText of ['"Jan 13, 2020"', '13-Jan-20', '20200113', '2020-01-13 23:00:00-05:00']) {
  test(`reads the date ${dateText}`, () => {
    assert.equal(readLines(['date,close', `${dateText},5`])[0].date, '2020-01-13');
  });
}

test('reads closes alone, and expands an exponent', () => {
  assert.deepEqual(readLines(['snapped_at,price', '2020-01-13 00:00:00 UTC,1.25e-07']), [
    { date: '2020-01-13', open: null, high: null, low: null, close: '0.000000125', volume: null },
  ]);
});

test('an adjusted close scales the whole bar', () => {
  assert.deepEqual(readLines(['Date,Open,High,Low,Close,Adj Close', '2020-01-13,10,30,8,20,5']), [
    { date: '2020-01-13', open: '2.5', high: '7.5', low: '2', close: '5', volume: null },
  ]);
});

test('a row that lacks its adjusted close is skipped', () => {
  const bars = readLines(['Date,Close,Adj Close', '2020-01-13,20,5', '2020-01-14,21,']);
  assert.deepEqual(
    bars.map((bar) => bar.close),
    ['5'],
  );
});

const REFUSED_FILES = [
  [/monthly bars/, ['date,close', '2020-01-01,1', '2020-02-01,2', '2020-03-01,3']],
  [/weekly bars/, ['date,close', '2020-01-06,1', '2020-01-13,2', '2020-01-20,3']],
  [/missing a "close" column/, ['date,open,volume', '2020-01-13,1,2']],
  [/missing a "date" column/, ['open,close', '1,2']],
  [/Line 2: date "01\/02\/2020" is ambiguous/, ['date,close', '01/02/2020,1', '01/03/2020,2']],
  [/Line 2: number "1.234" is ambiguous/, ['date;close', '2020-01-13;1.234']],
  [/Line 3: date "2020-02-30" is invalid/, ['date,close', '2020-02-28,1', '2020-02-30,2']],
  [/Line 2: close "-5" is not a positive number/, ['date,close', '2020-01-13,-5']],
  [/Line 2: the close is 0/, ['date,close', '2020-01-13,0.00']],
  [/Line 2: 3 cells under a header of 2/, ['date,close', '2020-01-13,1,205.25']],
  [/Line 3: 2020-01-13 appears again/, ['date,close', '2020-01-13 10:00,1', '2020-01-13 11:00,2']],
  [/Quote Not Closed/, ['date,close', '2020-01-13,"5']],
  [/no rows with a close/, [HEADER]],
  [/is empty/, []],
  [/larger than 20 MB/, [' '.repeat(20_000_001)]],
];

for (const [expectedMessage, lines] of REFUSED_FILES) {
  test(`refuses a file with ${expectedMessage}`, () => {
    assert.throws(() => readLines(lines), expectedMessage);
  });
}
