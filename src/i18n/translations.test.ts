import { createFrenchText } from '../../guide/fr';
import { createI18n } from './createI18n';
import { en } from './en';
import { fr } from './fr';

const NUMBER_WITH_BREAKING_SPACE =
  /(\d|\}\}) (\d{3}|min|h|m|km|Mo|DTS|minutes?|heures?|jours?|ans?|mégapixels|caractères|chiffres)(?![\p{L}’])/u;

function flattenStrings(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(table) {
  return Object.fromEntries(
    flattenStrings(table).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}|<\w+>/g))].sort(),
    ]),
  );
}

test('French and English have the same keys with the same placeholders', () => {
  expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
});

test('no string is empty', () => {
  expect(flattenStrings({ en, fr }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

describe.each([
  ['app', fr],
  ['guide', createFrenchText(() => 'label')],
])('the French texts of the %s', (_, table) => {
  test.each([
    ['before ? ! : and ;', /(?<!\u00a0)[?!:;]/],
    ['inside « and »', /«(?!\u00a0)|(?<!\u00a0)»/],
    ['between a number and its unit', NUMBER_WITH_BREAKING_SPACE],
  ])('have a no-break space %s', (_position, violation) => {
    expect(flattenStrings(table).filter(([, text]) => violation.test(text))).toEqual([]);
  });
});

test.each([
  ['en', '0 items'],
  ['fr', '0 objet'],
])('zero takes the plural form of %s', (language, expected) => {
  expect(createI18n(language).t('dashboard.itemCount', { count: 0 })).toBe(expected);
});
