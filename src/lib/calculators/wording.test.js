import { describeMix } from './describe';
import { describeDiluents } from './diluent-advice';
import { blendLines, factsOf } from './facts';
import { BLANK_FINDER, solveDiluent } from './forms/diluent';
import { BLANK_RECONSTITUTION } from './forms/reconstitution';
import { BLANK_TOP_UP, solveTopUp } from './forms/top-up';
import { syringeById } from '../draw/syringes';
import { blendOf, doseToDraw, drawToDose, reconstitute, typedInto } from './testing/typed';
import { workingAsText } from './working';

const syringe = syringeById(null);
const workingOf = ({ listSteps, plan }) => workingAsText(listSteps(), plan?.warnings ?? []);
const topUp = (texts) => solveTopUp(typedInto(BLANK_TOP_UP, texts), syringe);

describe('what was typed keeps every digit', () => {
  test.each([
    [
      reconstitute({ amount: '5.43219', diluent: '2', dose: '0.12345 mg' }),
      ['5.43219 mg = 5,432.19 mcg', '0.12345 mg = 123.45 mcg', '5,432.19 mcg ÷ 123.45 mcg = 44'],
    ],
    [doseToDraw({ dose: '250', labelConcentration: '3333,33' }), ['250 mcg ÷ 3,333.33 mcg/mL ≈']],
    [
      drawToDose({ draw: '12.345', labelConcentration: '1000' }),
      ['12.345 units ÷ 100 units per mL = 0.12345 mL', '12.345 units is between'],
    ],
    [
      topUp({ left: '3.0001', concentration: '2500.5', added: '1.00005' }),
      ['3,000.1 mcg ÷ 2,500.5 mcg/mL', '+ 1.00005 mL'],
    ],
    [
      reconstitute({ amount: '5', diluent: '0.5', dose: '5.0001 mg' }),
      ['This dose takes 5.0001 mg. The vial holds only 5 mg.'],
    ],
  ])('in the working and its warnings, case %#', (answer, pieces) => {
    pieces.forEach((piece) => expect(workingOf(answer)).toContain(piece));
  });

  test('in a whole blend, a wanted strength and the line above Save', () => {
    const blend = reconstitute({ parts: blendOf('4', '1'), diluent: '2', dose: '1.23456 mg' });
    expect(blendLines(blend.plan).at(-1).figure).toBe('1.23456 mg');
    const diluted = topUp({
      by: 'concentration',
      left: '3',
      concentration: '2500',
      wanted: '1234.5',
    });
    expect(factsOf(diluted, syringe)[0].figure).toBe('1,234.5 mcg/mL');
    const labelled = reconstitute({ amount: '5', labelConcentration: '1.2345' });
    expect(describeMix(labelled.mix, syringe)).toContain('1.2345 mg/mL');
  });
});

test('the diluent finder cautions against a dose that is more than the vial', () => {
  const texts = { amount: '2', dose: '2.5 mg' };
  const form = typedInto(BLANK_RECONSTITUTION, texts);
  const found = solveDiluent(BLANK_FINDER, { form, powder: reconstitute(texts).label, syringe });
  expect(describeDiluents(found, syringe)).toMatchObject({
    cautions: ['2.5 mg takes more than the whole vial. Check the dose and its unit.'],
    echo: 'Diluent: 0.8 mL · 1 warning',
  });
});

test('an empty field asks for no IU per mg', () => {
  expect(reconstitute({ amount: '5000 IU', diluent: '10' }).missing).toEqual(['Dose']);
  expect(doseToDraw({ dose: '125 IU' }).missing).toEqual(['Concentration']);
});
