import { blendOf, drawToDose, reconstitute } from './testing/typed';
import { workingAsText } from './working';

const linesOf = ({ listSteps, plan }) => workingAsText(listSteps(), plan.warnings).split('\n');

test('the working runs from the label to the mark, and carries its warnings', () => {
  expect(linesOf(reconstitute({ amount: '10', diluent: '3', dose: '0.25 mg' }))).toEqual([
    '1. In the vial: 10 mg = 10,000 mcg',
    '2. Concentration: 10,000 mcg ÷ 3 mL ≈ 3,333 mcg/mL',
    '3. Dose: 0.25 mg = 250 mcg',
    '4. Volume: 250 mcg ÷ (≈ 3,333 mcg/mL) = 0.075 mL',
    '5. Syringe units: 0.075 mL × 100 units per mL = 7.5 units on a U-100 syringe',
    '6. Mark: 7.5 units is between 6 units and 8 units, with a mark every 2 units',
    '7. Doses per vial: 10,000 mcg ÷ 250 mcg = 40 doses',
    'Warning: This falls between marks, and the nearest is 6.7% off.',
    'Education only — not medical advice',
  ]);
});

test.each([
  [{ dose: '2 IU', iuPerMg: '3' }, 'Dose: 2 IU at 3 IU per mg ≈ 666.7 mcg'],
  [{ labelConcentration: '2' }, 'Concentration, from the label: 2 mg/mL'],
  [{ deadSpace: '0.084' }, '250 mcg + 0.084 mL × 2,500 mcg/mL = 460 mcg'],
  [{ price: '50' }, 'Cost per dose: 50 ÷ 20 doses = 2.5'],
  [{ parts: blendOf('4', '1'), dosePart: 1 }, '250 mcg × 5 mg ÷ 1 mg = 1,250 mcg'],
])('%j adds its own step', (texts, line) => {
  const answer = reconstitute({ amount: '5', diluent: '2', dose: '250', ...texts });
  expect(linesOf(answer)).toContainEqual(expect.stringContaining(line));
});

test('a draw is worked back to its dose', () => {
  expect(linesOf(drawToDose({ draw: '50', labelConcentration: '5 mg/mL' })).slice(1, 3)).toEqual([
    '2. Volume, on a U-100 syringe: 50 units ÷ 100 units per mL = 0.5 mL',
    '3. Dose: 0.5 mL × 5 mg/mL = 2.5 mg',
  ]);
});

test('a liquid is worked in the unit of its label', () => {
  const label = { form: 'liquid', strength: '2.5', strengthPer: { text: '0.5' }, liquid: '2' };
  expect(linesOf(reconstitute({ ...label, dose: '500' })).slice(0, 4)).toEqual([
    '1. Concentration, from the label: 2.5 mg ÷ 0.5 mL = 5 mg/mL',
    '2. In the vial: 5 mg/mL × 2 mL = 10 mg',
    '3. Dose: 500 mcg = 0.5 mg',
    '4. Volume: 0.5 mg ÷ 5 mg/mL = 0.1 mL',
  ]);
});
