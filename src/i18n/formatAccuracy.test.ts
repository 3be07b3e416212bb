import { createI18n } from './createI18n';
import { formatAccuracy } from './formatAccuracy';

test.each([
  [24.2, 'en', 'Accurate to 25 m'],
  [0, 'en', 'Accurate to 1 m'],
  [1420, 'fr', 'Précision de 1,5\u00a0km'],
  [null, 'en', 'Accuracy unknown'],
])('an accuracy of %s metres in %s reads "%s"', (accuracyM, language, expected) => {
  expect(formatAccuracy(createI18n(language).t, accuracyM)).toBe(expected);
});
