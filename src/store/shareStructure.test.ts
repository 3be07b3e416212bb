import fc from 'fast-check';

import { shareStructure } from './shareStructure';

test('the result always equals the next value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (previous, next) => {
      expect(JSON.stringify(shareStructure(previous, next))).toBe(JSON.stringify(next));
    }),
    { seed: 1 },
  );
});

test('an equal value gives the previous object', () => {
  const previous = { items: [{ id: 'a', claim: { fileReference: null } }] };

  expect(shareStructure(previous, JSON.parse(JSON.stringify(previous)))).toBe(previous);
});

test('an element that moved keeps its identity', () => {
  const previous = [{ id: 'a' }];

  expect(shareStructure(previous, [{ id: 'b' }, { id: 'a' }])[1]).toBe(previous[0]);
});
