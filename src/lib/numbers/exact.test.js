import fc from 'fast-check';
import { exact, MAX_EXACT_LENGTH, squareRoot, toExactText } from './exact';

test.each(['0.25', '7/3', '-0.125', '0.0000000000000000000000000000001'])(
  '%s is saved as it is',
  (text) => {
    expect(toExactText(exact(text))).toBe(text);
  },
);

test('a long fraction is saved to 15 significant digits, and then stays as it is', () => {
  const terms = fc.bigInt({ min: 10n ** 30n, max: 10n ** 36n });
  fc.assert(
    fc.property(terms, terms, fc.constantFrom(1, -1), (top, bottom, sign) => {
      const value = exact(`${top}/${bottom}`).mul(sign);
      const text = toExactText(value);
      expect(text.length).toBeLessThanOrEqual(MAX_EXACT_LENGTH);
      expect(exact(text).div(value).sub(1).abs().lt(exact('1e-14'))).toBe(true);
      expect(toExactText(text)).toBe(text);
    }),
  );
});

test('a square root is exact where a fraction can be, and otherwise good to 30 places', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1 }), (top, bottom) => {
      const value = exact(top).div(bottom);
      expect(squareRoot(value.mul(value))).toEqual({ root: value, isExact: true });
      const { root } = squareRoot(value);
      expect([root, root.add(exact('1e-30'))].map((each) => each.mul(each).gt(value))).toEqual([
        false,
        true,
      ]);
    }),
  );
  expect(squareRoot(exact(2)).isExact).toBe(false);
});
