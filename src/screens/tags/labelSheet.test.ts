import { createI18n } from '@/i18n/createI18n';

import { buildLabelSheetHtml } from './labelSheet';

const tag = { tagCode: 'AAA-7K2Q', url: 'https://revoir.example/t/AAA-7K2Q' };

function buildSheet(itemName, language = 'en') {
  const html = buildLabelSheetHtml(createI18n(language).t, tag, itemName);
  const [heading, ...labels] = html.split('<div class="label');
  return { heading, labels };
}

test('every label carries the code and an address to type', () => {
  const { labels } = buildSheet('Bag');
  expect(labels).toHaveLength(3);
  for (const label of labels) {
    expect(label).toContain('>AAA-7K2Q<');
    expect(label).toMatch(/>revoir\.example(\/t\/AAA-7K2Q)?</);
  }
});

test('the item name is printed only outside the labels', () => {
  const { heading, labels } = buildSheet('Jewellery case');
  expect(heading).toContain('Jewellery case');
  expect(labels.join('')).not.toContain('Jewellery case');
});

test('markup in the item name is printed as text', () => {
  const { heading } = buildSheet('<script>alert(1)</script>');
  expect(heading).toContain('alert(1)');
  expect(heading).not.toContain('<script>');
});

test.each(['en', 'fr'])('a label printed in %s addresses finders in both languages', (language) => {
  const [label] = buildSheet('Bag', language).labels;
  expect(label).toContain('Found this?');
  expect(label).toContain('Objet trouvé');
});
