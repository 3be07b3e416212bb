import fc from 'fast-check';

import sharedCases from '../../test/fixtures/input-cases.json';
import { countCharacters } from './countCharacters';
import { parseEmail } from './email';
import { parseFileReference } from './fileReference';
import { formatFlightNumber, parseFlightNumber } from './flightNumber';
import { formatPhone, parsePhone } from './phone';
import { parseReceiptNumber } from './receiptNumber';
import { buildTagUrl, parseTagCode, parseTagUrl } from './tagCode';

const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 1 });

const toFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);

/** `canonical` in mixed case and width, with spaces and dashes anywhere. */
function generateTypedForm(canonical) {
  const characters = [...canonical.replace('-', '')].map((character) =>
    fc.tuple(
      fc.constantFrom('', '', ' ', '-', '–', 'ー', '\u00a0'),
      fc.constantFrom(character, character.toLowerCase(), toFullWidth(character)),
    ),
  );
  return fc.tuple(...characters).map((parts) => ({ canonical, typed: parts.flat().join('') }));
}

// The server's tests read the same cases.
describe.each([
  ['tagCode', parseTagCode],
  ['receiptNumber', parseReceiptNumber],
  ['flightNumber', parseFlightNumber],
  ['email', parseEmail],
])('%s', (name, parse) => {
  test.each(sharedCases[name])('$input gives $expected', ({ input, expected }) => {
    expect(parse(input)).toBe(expected);
  });
});

test.each([
  ['tag code', parseTagCode, /^AAA-[A-Z0-9]{4,8}$/],
  ['receipt number', parseReceiptNumber, /^[A-Z0-9]{4,20}$/],
  ['flight number', parseFlightNumber, /^([A-Z][A-Z0-9]|[0-9][A-Z])[1-9][0-9]{0,3}[A-Z]?$/],
  ['file reference', parseFileReference, /^[A-Z]{3}[A-Z0-9]{2}[0-9]{5}$/],
])('any way of typing a %s gives its canonical form', (_, parse, pattern) => {
  assertProperty(fc.stringMatching(pattern).chain(generateTypedForm), ({ canonical, typed }) => {
    expect(parse(typed)).toBe(canonical);
  });
});

test.each([
  ['tag code', parseTagCode],
  ['receipt number', parseReceiptNumber],
  ['flight number', parseFlightNumber],
  ['file reference', parseFileReference],
  ['email', parseEmail],
  ['phone', (input) => parsePhone(input, 'FR')],
])('the %s parser accepts its own output for any text', (_, parse) => {
  assertProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.string()), (input) => {
    const parsed = parse(input);
    expect(parsed && parse(parsed)).toBe(parsed);
  });
});

describe('tag URL', () => {
  test.each([
    'https://revoir.example/t/AAA-7K2Q',
    'https://revoir.example/t/AAA-7K2Q/',
    'https://revoir.example/t/AAA-7K2Q?utm_source=nfc#top',
    'https://revoir.example/t/aaa-7k2q',
    'HTTPS://REVOIR.EXAMPLE:443/T/AAA-7K2Q',
  ])('%s gives the code and the origin', (url) => {
    expect(parseTagUrl(url)).toEqual({ tagCode: 'AAA-7K2Q', origin: 'https://revoir.example' });
  });

  test.each(['https://example.com/menu', 'https://aaa-7k2q/', 'tel:AAA-7K2Q', 'AAA-7K2Q', ''])(
    '%j has no code',
    (url) => {
      expect(parseTagUrl(url)).toBeNull();
    },
  );

  test('a built URL gives back its code', () => {
    assertProperty(fc.stringMatching(/^AAA-[A-Z0-9]{4,8}$/), (tagCode) => {
      expect(parseTagUrl(buildTagUrl('https://revoir.example/', tagCode)).tagCode).toBe(tagCode);
    });
  });
});

describe('phone', () => {
  test.each([
    ['06 39 98 12 34', 'FR'],
    ['06.39.98.12.34', 'FR'],
    ['+33 (0)6 39 98 12 34', 'FR'],
    ['0033639981234', 'FR'],
    ['0033639981234', 'US'],
    ['\u202a+33 6 39 98 12 34\u202c', null],
  ])('%j in region %s gives +33639981234', (input, regionCode) => {
    expect(parsePhone(input, regionCode)).toBe('+33639981234');
  });

  test.each([
    ['06 39 98 12 34', null],
    ['06 39 98', 'FR'],
    ['<script>0639981234</script>', 'FR'],
  ])('%j in region %s is rejected', (input, regionCode) => {
    expect(parsePhone(input, regionCode)).toBeNull();
  });

  test('a formatted number parses to itself in any region', () => {
    assertProperty(
      fc.stringMatching(/^\+3363998[0-9]{4}$/),
      fc.constantFrom('FR', 'US', 'JP', null),
      (phone, regionCode) => {
        expect(parsePhone(formatPhone(phone), regionCode)).toBe(phone);
      },
    );
  });
});

test.each([
  ['GYD J2 12345', 'GYDJ212345'],
  [' phldl19676 ', 'PHLDL19676'],
  ['Case  2027/0042', 'Case 2027/0042'],
  ['x'.repeat(31), null],
  ['  ', null],
])('the file reference %j gives %j', (input, expected) => {
  expect(parseFileReference(input)).toBe(expected);
});

test.each([
  ['B6123', 'B6 123'],
  ['9W7', '9W 7'],
  ['u2 8401', 'U2 8401'],
  ['AF 0006', 'AF 6'],
])('the flight number %j is shown as %s', (input, expected) => {
  expect(formatFlightNumber(parseFlightNumber(input))).toBe(expected);
});

test.each(['🧳', '\r\n'])('%j counts as one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});
