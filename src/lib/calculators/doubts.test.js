import { syringeById, writeDraw } from '../draw/syringes';
import { writeGivenDose } from '../draw/wording';
import { describeWait } from './describe';
import { factsOf } from './facts';
import { BLANK_FINDER, solveDiluent, typedDose } from './forms/diluent';
import { BLANK_DRAW, solveCombined, solveDoseToDraw, solveDrawToDose } from './forms/draw';
import { drawFromVial, reconstitutionFromVial, topUpFromVial } from './forms/from-vial';
import { BLANK_RECONSTITUTION, solveReconstitution } from './forms/reconstitution';
import { BLANK_TOP_UP, solveTopUp } from './forms/top-up';
import { stockedVial } from './testing/stocked';
import { blendOf, codesOf, typedInto } from './testing/typed';

const syringe = syringeById(null);

/** A calculator with these texts typed in. `tap` answers its question by a button's label. */
function open(solve, blankForm, texts, mix) {
  const form = typedInto(blankForm, texts);
  const answer = solve(form, syringe, mix);
  const tap = (label) => {
    const { changes } = answer.doubt.choices.find((choice) => choice.label.startsWith(label));
    return open(solve, { ...form, ...changes }, {}, mix);
  };
  return { ...answer, form, tap };
}

const mixing = (texts) => open(solveReconstitution, BLANK_RECONSTITUTION, texts);
const figuresOf = (answer) =>
  Object.fromEntries(factsOf(answer, syringe).map(({ id, figure }) => [id, figure]));

describe('a liquid', () => {
  const label = { form: 'liquid', strength: '10', liquid: '2', dose: '25 units' };

  test.each([
    ['Reconstitution', solveReconstitution, BLANK_RECONSTITUTION, '10,000 mcg/mL', 'or 10 mg/mL'],
    ['Mixing and draw', solveDoseToDraw, BLANK_DRAW, '10 mg/mL', 'or 10,000 mcg/mL'],
  ])('of 10 mg/mL and 2 mL, with 25 units, in %s', (_, solve, blankForm, figure, caption) => {
    const answer = open(solve, blankForm, label);
    expect(writeGivenDose(answer.plan.dose)).toBe('2.5 mg');
    expect(factsOf(answer, syringe)[0]).toMatchObject({ figure, caption });
    expect(figuresOf(answer)).toMatchObject({ 'vial-total': '20 mg', 'doses-per-vial': '8 doses' });
    expect([answer.doubt, codesOf(answer.plan)]).toEqual([null, []]);
  });

  test('comes back from its vial as it was typed', () => {
    const stocked = stockedVial({
      form: 'liquid',
      total: '10',
      diluentMl: null,
      concentration: '5',
      statedUnit: 'mg',
      statedPerMl: '0.5',
    });
    expect(reconstitutionFromVial(stocked, BLANK_RECONSTITUTION)).toMatchObject({
      form: 'liquid',
      strength: { text: '2.5', unit: 'mg' },
      strengthPer: { text: '0.5' },
      liquid: { text: '2' },
    });
  });
});

describe('a concentration left in mcg/mL', () => {
  test('holds back the dose of a draw', () => {
    const answer = open(solveDrawToDose, BLANK_DRAW, { draw: '20', labelConcentration: '2.5' });
    expect(answer.plan).toBeUndefined();
    expect(answer.doubt.message).toContain('2.5 mg/mL or 2.5 mcg/mL?');
    expect(writeGivenDose(answer.tap('2.5 mg/mL').plan.dose)).toBe('0.5 mg');
    expect(writeGivenDose(answer.tap('2.5 mcg/mL').plan.dose)).toBe('0.5 mcg');
  });

  test('is asked about with no dose, and before a dose that is left in mcg too', () => {
    expect(open(solveDoseToDraw, BLANK_DRAW, { labelConcentration: '10' }).doubt).not.toBeNull();
    const answer = open(solveDoseToDraw, BLANK_DRAW, { dose: '2.5', labelConcentration: '10' });
    expect(answer.plan).toBeUndefined();
    expect(codesOf(answer.tap('10 mg/mL').plan)).toContain('unit-slip');
  });

  test('holds back a whole syringe of draws', () => {
    const forms = ['2500', '5'].map((labelConcentration) =>
      typedInto(BLANK_DRAW, { dose: '250', labelConcentration }),
    );
    const answer = solveCombined(forms, syringe, []);
    expect([answer.combined, describeWait(answer)]).toEqual([
      null,
      'Check draw 2 to see the result.',
    ]);
  });

  test('is asked about as the aim of a top-up, and then so is the size of the vial', () => {
    const texts = { left: '10', concentration: '5 mg/mL', by: 'concentration', wanted: '2.5' };
    const answer = open(solveTopUp, BLANK_TOP_UP, texts);
    expect(answer.added).toBeUndefined();
    expect(answer.doubt.message).toContain('2.5 mg/mL or 2.5 mcg/mL?');
    expect(answer.tap('2.5 mcg/mL').added).toBeUndefined();
    const meant = answer.tap('2.5 mg/mL');
    expect(meant.doubt.message).toContain('Adding 2 mL makes 4 mL');
    expect(meant.tap('Yes').added).toBe('2 mL');
  });
});

describe('reconstitution', () => {
  test.each([
    ['5,000 mcg', '2,500 mcg/mL'],
    ['5,000 IU', '2,500 IU/mL'],
    ['5,000 mg', '2,500,000 mcg/mL'],
  ])('asks about 5000 mg in 2 mL, and takes %s', (label, concentration) => {
    const answer = mixing({ amount: '5000', diluent: '2' });
    expect(answer.mix).toBeUndefined();
    expect(figuresOf(answer.tap(label))).toMatchObject({ concentration });
  });

  test('asks again once a confirmed figure is changed', () => {
    const { form } = mixing({ amount: '5000', diluent: '2' }).tap('5,000 mg');
    expect(mixing({ ...form, amount: { text: '6000', unit: 'mg' } }).mix).toBeUndefined();
  });

  test.each([
    ['It came as a liquid', '25 units', '8 doses'],
    ['5 mg/mL', '50 units', '4 doses'],
    ['10 mg/mL', '25 units', '4 doses'],
  ])('asks about 10 mg in 2 mL labelled 10 mg/mL, and takes "%s"', (label, units, doses) => {
    const answer = mixing({ amount: '10', diluent: '2', labelConcentration: '10', dose: '2.5 mg' });
    expect(answer.plan).toBeUndefined();
    const meant = answer.tap(label);
    expect([writeDraw(meant.plan.volumeMl, syringe), figuresOf(meant)['doses-per-vial']]).toEqual([
      units,
      doses,
    ]);
  });

  test('asks about one part of a blend, and mends only that part', () => {
    const answer = mixing({ parts: blendOf('5', '5000'), diluent: '2' });
    expect(answer.doubt.message).toContain('Part 2');
    const meant = answer.tap('5,000 mcg');
    expect(meant.form.parts.map(({ amount }) => amount.unit)).toEqual(['mg', 'mcg']);
    expect(figuresOf(meant).concentration).toBe('5,000 mcg/mL');
  });
});

describe('the diluent finder', () => {
  const find = (texts, finder) => {
    const { form, label } = mixing(texts);
    return solveDiluent({ ...BLANK_FINDER, ...finder }, { form, powder: label, syringe });
  };

  test('waits for the unit of an odd amount', () => {
    const found = find({ amount: '5000', dose: '250' });
    expect([found.doubt.title, found.suggested]).toEqual(['Which unit?', undefined]);
  });

  test('keeps its other doses in the unit of the first, unless they were given their own', () => {
    const otherDoses = [
      { text: '5', unit: 'mcg' },
      { text: '2', unit: 'IU' },
    ].map((entry) => typedDose(entry, 'mcg'));
    const { doses } = find(
      { amount: '30', dose: { text: '2.5', unit: 'mg' }, iuPerMg: '3' },
      { otherDoses },
    );
    expect(doses.map(writeGivenDose)).toEqual(['2.5 mg', '5 mg', '2 IU']);
  });
});

test('no calculator asks again about what a vial was saved with', () => {
  const stocked = stockedVial({ total: '0.1', balance: '0.1', concentration: '0.05' });
  const from = (solve, fill, blankForm, texts) =>
    open(solve, fill(stocked, blankForm), texts, stocked.mix);
  const answers = [
    from(solveReconstitution, reconstitutionFromVial, BLANK_RECONSTITUTION, {}),
    from(solveDoseToDraw, drawFromVial, BLANK_DRAW, {}),
    from(solveTopUp, topUpFromVial, BLANK_TOP_UP, { by: 'concentration', wanted: '40' }),
  ];
  expect(answers.map(({ mix }) => Boolean(mix))).toEqual([true, true, true]);
});
