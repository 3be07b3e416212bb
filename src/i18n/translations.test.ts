import { createI18n } from './createI18n';
import { en } from './en';
import { fr } from './fr';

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

test.each([
  ['en', '0 items'],
  ['fr', '0 objet'],
])('zero takes the plural form of %s', (language, expected) => {
  expect(createI18n(language).t('dashboard.itemCount', { count: 0 })).toBe(expected);
});
