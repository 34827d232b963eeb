import { exact } from '../numbers/exact';
import { planDraw } from './plan';
import { describeUnitsChange } from './units-change';
import { syringeById } from './syringes';
import { codesOf } from '../calculators/testing/typed';

const syringe = syringeById(null);
const mixWith = (more) => ({ unit: 'mg', concentration: exact(1), total: exact(5), ...more });
const plan = (amount, unit, more) =>
  planDraw({ dose: { amount, unit }, mix: mixWith(more), syringe });

test.each([
  ['1000', []],
  ['1000.001', ['over-1-ml', 'over-syringe']],
  ['20', []],
  ['19.999', ['too-small']],
  // The 4-unit mark is exactly 5% under 800/19 mcg.
  ['800/19', []],
  ['42.11', ['off-mark']],
])('at 1 mg/mL, %s mcg gives %j', (amount, codes) => {
  expect(codesOf(plan(amount, 'mcg'))).toEqual(codes);
});

test('what is left counts, with dead space', () => {
  const left = exact('0.5');
  expect(codesOf(plan('500', 'mcg', { left }))).toEqual([]);
  expect(plan('500', 'mcg', { left, deadSpaceMl: exact('0.002') }).warnings).toEqual([
    {
      code: 'over-vial',
      message: 'With dead space, this dose takes 502 mcg. The vial has 500 mcg left.',
    },
  ]);
});

test('with no concentration, only the amount is checked', () => {
  expect(codesOf(plan('250', 'mg', { concentration: null }))).toEqual(['over-vial']);
  expect(codesOf(plan('250', 'mg', { concentration: null, total: null }))).toEqual([]);
});

describe('a slip between mg and mcg', () => {
  const slipIn = (...inputs) => plan(...inputs).warnings.find(({ code }) => code === 'unit-slip');

  test('offers a fix only where it lowers the dose', () => {
    expect(slipIn('250', 'mg').fix).toEqual({ label: 'Did you mean 250 mcg?', unit: 'mcg' });
    expect(slipIn('0.25', 'mcg').fix).toBeNull();
  });

  test('is not suspected when the other unit would empty the vial', () => {
    expect(slipIn('0.25', 'mcg', { left: exact('0.1') })).toBeUndefined();
  });
});

test.each([
  ['5', 'u100-1ml', '250 mcg is now 5 units. It was 10.'],
  ['2.5', 'u100-0.5ml', null],
  [
    '2.5',
    'u40-1ml',
    '250 mcg is now 4 units on a U-40 syringe. It was 10 units on a U-100 syringe.',
  ],
])('after 10 units, a mix of %s mg/mL on %s says: %s', (concentration, syringeId, text) => {
  const change = describeUnitsChange({
    dose: { amount: '250', unit: 'mcg' },
    before: { volumeMl: '0.1', syringe },
    mix: mixWith({ concentration: exact(concentration) }),
    syringe: syringeById(syringeId),
  });
  expect(change).toBe(text);
});
