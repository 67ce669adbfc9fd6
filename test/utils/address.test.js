import * as fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/mobile';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import {
  formatAddress,
  isLetteredAddress,
  isReplyableAddress,
  normalizeAddress,
  parseTypedNumber,
} from '../../src/utils/address';
import { readCases } from './readCases';

const CASES = [...readCases('addresses'), ...readCases('addresses_additional')];

describe.each(CASES)('$regionCode: $note', addressCase => {
  const { regionCode, addresses, distinctFrom, expectedReplyable } =
    addressCase;
  const getId = address => normalizeAddress(address, regionCode);
  const conversationId = getId(addresses[0]);

  test('gives every spelling the same id', () => {
    expect(new Set(addresses.map(getId))).toEqual(new Set([conversationId]));
  });

  test('gives other senders another id', () => {
    expect(distinctFrom.map(getId)).not.toContain(conversationId);
  });

  test('leaves an id unchanged', () => {
    expect(getId(conversationId)).toBe(conversationId);
  });

  test('reports whether a reply is possible', () => {
    const results = addresses.map(address =>
      isReplyableAddress(address, regionCode),
    );

    expect(new Set(results)).toEqual(new Set([expectedReplyable]));
  });
});

describe('normalizeAddress', () => {
  test('merges the spellings of a mobile number in every region', () => {
    const failingRegionCodes = getCountries().filter(regionCode => {
      const example = getExampleNumber(regionCode, mobileExamples);
      const digits = example.number.slice(1);
      const ids = [
        example.number,
        example.formatNational(),
        digits,
        `00${digits}`,
      ].map(address => normalizeAddress(address, regionCode));
      return new Set(ids).size > 1;
    });

    expect(failingRegionCodes).toEqual([]);
  });

  test.each(['', '  ', '\u200e', '( ) -', null])(
    'returns an empty id for %j',
    address => {
      expect(normalizeAddress(address, 'US')).toBe('');
    },
  );

  test('returns a string for any address and region', () => {
    const addresses = fc.string({
      unit: fc.constantFrom(...'00123456789+ *#a٣'),
      maxLength: 30,
    });
    const regionCodes = fc.constantFrom('US', 'CN', 'AR', 'ZZ', '', null);

    fc.assert(
      fc.property(addresses, regionCodes, (address, regionCode) => {
        expect(normalizeAddress(address, regionCode)).toEqual(
          expect.any(String),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('isReplyableAddress', () => {
  test.each(['', '12', '+', '*123#', '1'.repeat(30)])('refuses %j', address => {
    expect(isReplyableAddress(address, 'US')).toBe(false);
  });
});

describe('isLetteredAddress', () => {
  test.each(['Souq2468', 'VK-650142', '中国移动', 'a@b.example'])(
    'accepts %s',
    address => {
      expect(isLetteredAddress(address)).toBe(true);
    },
  );

  test.each(['', '8412', '+1 (415) 555-0173', '\u200e٠٥٠٥٥٥٠١٣٨'])(
    'refuses %j',
    address => {
      expect(isLetteredAddress(address)).toBe(false);
    },
  );
});

describe('parseTypedNumber', () => {
  test.each([
    [' (415) 555-0173 ', '4155550173'],
    ['415.555.0173', '4155550173'],
    ['(+92) 300\u00a0555\u20110142', '+923005550142'],
    ['0092 300 5550142', '+923005550142'],
    ['0011 61 412 555 014', '001161412555014'],
    ['TEL:+1-415-555-0173', '+14155550173'],
    ['\u202a+۹۲ ۳۰۰ ۵۵۵۰۱۴۲\u202c', '+923005550142'],
    ['＋８６ １３８５５５５０１２６', '+8613855550126'],
    ['+44 (0)20 7946 0019', '+442079460019'],
    ['0092 0300 5550142', '+923005550142'],
    ['+39 06 5550 1234', '+390655501234'],
    ['+0092 300 5550142', '+923005550142'],
    ['"+92 300 5550142",', '+923005550142'],
    ["'03005550142", '03005550142'],
    ['۰۳۰۰۔۵۵۵۰۱۴۲', '03005550142'],
    ['937', '937'],
    ['+123456789012345', '+123456789012345'],
  ])('reads %j as %s', (text, expectedNumber) => {
    expect(parseTypedNumber(text)).toBe(expectedNumber);
  });

  test.each([
    '',
    '12',
    '1234567890123456',
    'Souq2468',
    '*123#',
    '415+555',
    '8412, 8413',
  ])('refuses %j', text => {
    expect(parseTypedNumber(text)).toBeNull();
  });
});

describe('formatAddress', () => {
  test.each([
    ['+12025550119', 'US', '(202) 555-0119'],
    ['923005550142', 'PK', '0300 5550142'],
    ['+442079460019', 'GB', '020 7946 0019'],
    ['+923005550142', 'US', '+92 300 5550142'],
    ['+12025550119', null, '+1 202 555 0119'],
  ])('formats %s in region %s as %s', (address, regionCode, expectedText) => {
    expect(formatAddress(address, regionCode)).toBe(expectedText);
  });

  test.each([
    ['44255', 'GB'],
    ['Souq2468', 'AE'],
    ['10690555012', 'CN'],
    ['+8695781', 'CN'],
    ['03005550142', null],
    ['', 'US'],
  ])('leaves %j unchanged in region %s', (address, regionCode) => {
    expect(formatAddress(address, regionCode)).toBe(address);
  });
});
