import fc from 'fast-check';
import { exact, toExactText } from './exact';
import { writeDerived, writeTyped } from './write';

const fractions = fc
  .tuple(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 1, max: 1e9 }))
  .map(([top, bottom]) => exact(top).div(bottom));

test.each([
  ['0.5', 'mL', '0.5 mL'],
  ['1.0', 'mg', '1 mg'],
  ['1', 'units', '1 unit'],
  ['0', 'doses', '0 doses'],
  ['2500', 'mcg/mL', '2,500 mcg/mL'],
  ['10000/3', 'mcg/mL', '≈ 3,333 mcg/mL'],
  ['800/3', 'mcg', '≈ 266.7 mcg'],
  ['123456.7', 'IU', '≈ 123,457 IU'],
  ['9999.6', 'IU', '≈ 10,000 IU'],
  ['0.0001', 'mL', '0.0001 mL'],
  ['1/30000', 'mL', '≈ 0.00003333 mL'],
  ['-2.5', 'kg', '−2.5 kg'],
])('a derived %s %s is written "%s"', (value, unit, text) => {
  expect(writeDerived(value, unit)).toBe(text);
});

test('a typed value keeps every digit', () => {
  expect(writeTyped('1234.56789', 'mcg')).toBe('1,234.56789 mcg');
});

test('a derived value has ≈ exactly when it is rounded, and is within 0.05%', () => {
  fc.assert(
    fc.property(fractions, (value) => {
      const text = writeDerived(value);
      const shown = exact(text.replace(/[≈ ,]/g, ''));
      expect(text.startsWith('≈')).toBe(!shown.equals(value));
      expect(shown.sub(value).abs().div(value).lte(exact('0.0005'))).toBe(true);
    }),
  );
});

test('saving an amount loses nothing', () => {
  fc.assert(fc.property(fractions, (value) => exact(toExactText(value)).equals(value)));
});

test('a JSON number is read as it prints, not as its float', () => {
  expect(toExactText(exact(0.1).add(exact(0.2)))).toBe('0.3');
  expect(toExactText(1e-7)).toBe('0.0000001');
});
