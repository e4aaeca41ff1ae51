import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { bankLinkRequestSchema } from '../../domain/bankLinks.js';
import { insertDateSlashes, parseBirthDate } from '../../domain/birthDate.js';
import { checkAdult, kycRequestSchema } from '../../domain/identity.js';

describe('parseBirthDate', () => {
  const spellings = [
    '1990-09-02',
    '09/02/1990',
    ' 9-2-1990 ',
    '9.2.1990',
    '09021990',
    '19900902',
    'September 2, 1990',
    'sept. 2nd 1990',
    '2 SEP 1990',
  ];
  for (const text of spellings) {
    it(`reads "${text}"`, () => assert.deepEqual(parseBirthDate(text), { date: '1990-09-02' }));
  }

  const refusals = [
    ['9/2/90', /4 digits of the year/],
    ['25/04/1990', /month first/],
    ['02/29/1990', /real date/],
    ['01/01/1890', /real date/],
    [' ', /Enter your date of birth/],
  ];
  for (const [text, expected] of refusals) {
    it(`refuses "${text}"`, () => assert.match(parseBirthDate(text).error, expected));
  }
});

describe('insertDateSlashes', () => {
  const typeKeys = (keys) => [...keys].reduce((text, key) => insertDateSlashes(text + key), '');
  for (const [keys, expected] of [
    ['04251990', '04/25/1990'],
    ['04/25/1990', '04/25/1990'],
    ['1990-04-25', '1990-04-25'],
  ]) {
    it(`turns the keys ${keys} into ${expected}`, () => assert.equal(typeKeys(keys), expected));
  }
});

describe('checkAdult', () => {
  const midnightMs = Date.parse('2027-01-08T00:00:00-05:00');

  it('accepts from New York midnight of the 18th birthday', () => {
    assert.equal(checkAdult('2009-01-08', midnightMs), null);
  });

  it('refuses a millisecond earlier', () => {
    assert.equal(checkAdult('2009-01-08', midnightMs - 1).code, 'underage');
  });

  it('makes a leap-day birthday wait until March 1', () => {
    assert.equal(checkAdult('2008-02-29', Date.parse('2026-02-28T17:00:00Z')).code, 'underage');
  });
});

describe('typed fields', () => {
  const schemas = {
    ...kycRequestSchema.shape,
    ...kycRequestSchema.shape.address.shape,
    ...bankLinkRequestSchema.shape,
  };
  const cases = [
    ['ssn', ' 536 84–7219', '536847219'],
    ['ssn', '536-84-721', undefined],
    ['legalName', "  Zoë   O'Neil ", "Zoë O'Neil"],
    ['state', 'n.y.', 'NY'],
    ['state', ' west  virginia', 'WV'],
    ['state', 'Ontario', undefined],
    ['postalCode', ' 02134 ', '02134'],
    ['postalCode', '02134 1234', '02134-1234'],
    ['postalCode', '2134', undefined],
    ['routingNumber', '1234-5678-0', '123456780'],
    ['routingNumber', '123456781', undefined],
  ];
  for (const [field, text, expected] of cases) {
    it(`${expected ? 'reads' : 'refuses'} ${field} "${text}"`, () => {
      assert.equal(schemas[field].safeParse(text).data, expected);
    });
  }
});
