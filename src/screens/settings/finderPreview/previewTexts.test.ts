import { readFileSync } from 'node:fs';

import { settings as english } from '@/i18n/en/settings';
import { settings as french } from '@/i18n/fr/settings';

test.each([
  ['en', english.preview.page],
  ['fr', french.preview.page],
])('the %s preview has the wording of the finder page', (language, previewTexts) => {
  const source = readFileSync(`server/locales/${language}/finder.ftl`, 'utf8');
  const pageTexts = Object.fromEntries(source.split('\n').map((line) => line.split(' = ')));

  expect(pageTexts).toMatchObject(previewTexts);
});
