import fc from 'fast-check';
import { isOneAmount, splitAtAmounts } from './amounts-in-text';
import { exact } from './exact';
import { FIELDS } from './fields';
import { writeDerived, writeTyped } from './write';

test('every amount that the app writes is found whole, and no character changes', () => {
  const units = fc.constantFrom(...FIELDS.doseOrDraw.units, ...FIELDS.concentration.units);
  const writers = fc.constantFrom(writeDerived, writeTyped);
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1 }), units, writers, (top, bottom, unit, write) => {
      const amount = write(exact(top).div(bottom), unit);
      expect(splitAtAmounts(`BPC-157 (${amount}).`)).toEqual(['BPC-157 (', amount, ').']);
      expect([amount, `${amount} left`].map(isOneAmount)).toEqual([true, false]);
    }),
  );
});

test('a word that only starts like a unit is no amount', () => {
  expect(splitAtAmounts('3 unitary doses')).toHaveLength(1);
});
