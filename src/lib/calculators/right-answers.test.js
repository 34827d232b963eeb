import { partAmounts } from '../draw/amounts';
import { writeDerived, writeTyped } from '../numbers/write';
import { writeStrength } from '../draw/concentration';
import { BLANK_FINDER, solveDiluent } from './forms/diluent';
import { BLANK_DRAW, solveCombined } from './forms/draw';
import { BLANK_RECONSTITUTION } from './forms/reconstitution';
import { BLANK_TOP_UP, solveTopUp } from './forms/top-up';
import { syringeById, writeDraw } from '../draw/syringes';
import { blendOf, codesOf, doseToDraw, drawToDose, reconstitute, typedInto } from './testing/typed';
import { writeError, writeGivenDose, writeHandy } from '../draw/wording';

const syringe = syringeById(null);

function shown({ mix, plan, supply }) {
  return {
    concentration: writeStrength(mix),
    dose: writeGivenDose(plan.dose),
    volume: writeDerived(plan.volumeMl, 'mL'),
    units: writeDraw(plan.volumeMl, plan.syringe),
    doses: supply.full?.count.valueOf(),
    leftOver: supply.full && writeHandy(supply.full.leftOver, mix.unit),
    marks: plan.marks.map(
      ({ volumeMl, amount, error }) =>
        `${writeDraw(volumeMl, plan.syringe)}: ${writeDerived(amount, plan.dose.unit)} ${writeError(error)}`,
    ),
    exactOn: plan.exactOn?.name,
    warnings: codesOf(plan).join(' '),
  };
}

const mixed = (amount, diluent, dose, more, syringeId) =>
  reconstitute({ amount, diluent, dose, ...more }, syringeId);

test.each([
  [
    '5 mg',
    '2',
    '250 mcg',
    { concentration: '2,500 mcg/mL', volume: '0.1 mL', units: '10 units', doses: 20, marks: [] },
  ],
  [
    '10 mg',
    '3',
    '250 mcg',
    {
      concentration: '≈ 3,333 mcg/mL',
      volume: '0.075 mL',
      units: '7.5 units',
      doses: 40,
      marks: ['6 units: 200 mcg −20%', '8 units: ≈ 266.7 mcg +6.7%'],
      warnings: 'off-mark',
      exactOn: 'U-100, 0.3 mL, half-unit',
    },
  ],
  ['5 mg', '2,5', '250 mcg', { units: '12.5 units' }],
  ['5 mg', '1', '2 mg', { units: '40 units', doses: 2, leftOver: '1 mg' }],
  ['0.3 mg', '1', '0.1 mg', { doses: 3 }],
  ['10 mg', '2', '0.125 mg', { units: '2.5 units', dose: '0.125 mg', warnings: 'off-mark' }],
  ['10 mg', '1', '10 mg', { volume: '1 mL', units: '100 units' }],
  ['2 mg', '0.5', '2.5 mg', { units: '62.5 units', doses: 0, warnings: 'over-vial' }],
  [
    '5 mg',
    '2',
    '250 mg',
    { volume: '100 mL', warnings: 'over-1-ml over-syringe over-vial unit-slip' },
  ],
  ['5 mg', '2', '0.25 mcg', { units: '0.01 units', warnings: 'off-mark too-small unit-slip' }],
  ['5000 IU', '10', '125 IU', { concentration: '500 IU/mL', volume: '0.25 mL', units: '25 units' }],
])('%s in %s mL, a dose of %s', (amount, diluent, dose, expected) => {
  expect(shown(mixed(amount, diluent, dose))).toMatchObject({ warnings: '', ...expected });
});

test('a stated concentration', () => {
  expect(shown(doseToDraw({ labelConcentration: '10 mg/mL', dose: '12.5 mg' }))).toMatchObject({
    volume: '1.25 mL',
    units: '125 units',
    warnings: 'over-1-ml over-syringe',
  });
});

test('a U-40 syringe', () => {
  expect(shown(mixed('5', '2', '250', {}, 'u40-1ml')).units).toBe('4 units');
});

test('IU and mass meet only through IU per mg', () => {
  expect(mixed('10', '3', '2 IU')).toMatchObject({ plan: null, missing: ['IU per mg'] });
  expect(shown(mixed('10', '3', '2 IU', { iuPerMg: '3' }))).toMatchObject({
    volume: '0.2 mL',
    units: '20 units',
    doses: 15,
  });
});

test('the label wins over amount ÷ diluent', () => {
  expect(shown(mixed('11.6', '1.3', '1.28 mg', { labelConcentration: '8' })).volume).toBe(
    '0.16 mL',
  );
});

test('dead space lowers the count, and the price is spread over whole doses', () => {
  const answer = mixed('5', '2', '250', { deadSpace: '0.084', price: '45' });
  expect(shown(answer)).toMatchObject({ units: '10 units', doses: 10, leftOver: '400 mcg' });
  expect(writeDerived(answer.supply.pricePerDose)).toBe('4.5');
});

test('a draw read back as a dose', () => {
  expect(shown(drawToDose({ draw: '50', labelConcentration: '5 mg/mL' })).dose).toBe('2.5 mg');
});

describe('how much diluent', () => {
  function find(texts, finder) {
    const form = typedInto(BLANK_RECONSTITUTION, texts);
    const { label: powder } = reconstitute(texts);
    return solveDiluent(typedInto(BLANK_FINDER, finder), { form, powder, syringe });
  }
  const listed = ({ diluentMl, drawsMl }) => [
    writeTyped(diluentMl),
    ...drawsMl.map((ml) => writeDraw(ml, syringe)),
  ];

  test('for three doses', () => {
    const otherDoses = [{ text: '5 mg' }, { text: '7.5 mg' }];
    const { suggested } = find({ amount: '30', dose: '2.5 mg' }, { otherDoses });
    expect(suggested.options.map(listed)).toEqual([
      ['1.2', '10 units', '20 units', '30 units'],
      ['2.4', '20 units', '40 units', '60 units'],
    ]);
  });

  test('rounder volumes come first', () => {
    const { suggested } = find({ amount: '5', dose: '250' }, {});
    expect(suggested.options.map((option) => listed(option)[0])).toEqual([
      '2',
      '1.2',
      '1.6',
      '2.4',
    ]);
  });

  test('where none is exact, the closest', () => {
    const { suggested } = find({ amount: '10', dose: '333' }, {});
    expect(suggested.verdict).toBe('off-mark');
    expect(suggested.options.map(listed)).toEqual([['3', '9.99 units']]);
  });

  test('to make a dose a number of units', () => {
    const { solved } = find({ amount: '10', dose: '500' }, { goal: 'draw', wantedDraw: '20' });
    expect([writeDerived(solved.diluentMl), solved.overCapacity]).toEqual(['4', true]);
  });
});

test('a dose of one part of a blend', () => {
  const answer = reconstitute({
    parts: blendOf('50', '10', '10'),
    dosePart: 1,
    diluent: '3',
    dose: '500',
  });
  const parts = partAmounts(answer.plan.dose, answer.mix.parts);
  expect(shown(answer)).toMatchObject({ units: '15 units', doses: 20, warnings: 'off-mark' });
  expect(parts.map(({ amount }) => writeDerived(amount))).toEqual(['2,500', '500', '500']);
  expect(writeHandy(answer.plan.amount, 'mg')).toBe('3.5 mg');
});

test('a top-up, by volume and to a concentration', () => {
  const topUp = (texts) =>
    solveTopUp(typedInto(BLANK_TOP_UP, { left: '3', concentration: '2500', ...texts }), syringe);
  expect(writeStrength(topUp({ added: '1' }).mix)).toBe('≈ 1,364 mcg/mL');
  expect(writeDerived(topUp({ by: 'concentration', wanted: '1000' }).addedMl)).toBe('1.8');
  expect(topUp({ by: 'concentration', wanted: '2500' }).refusal).toContain('can only lower');
});

describe('several vials in one syringe', () => {
  const combine = (...draws) =>
    solveCombined(
      draws.map(([dose, concentration]) =>
        typedInto(BLANK_DRAW, { dose, labelConcentration: concentration }),
      ),
      syringe,
      [],
    ).combined;

  test('gives the running marks', () => {
    const { levelsMl } = combine(['250', '2500'], ['300', '5000']);
    expect(levelsMl.map((ml) => writeDraw(ml, syringe))).toEqual(['10 units', '16 units']);
  });

  test('warns once about the total, and about each draw by its own size', () => {
    const combined = combine(['900', '1000'], ['30', '1000'], ['200', '1000']);
    expect(codesOf(combined)).toEqual(['over-1-ml', 'over-syringe']);
    expect(combined.pulls.map(codesOf)).toEqual([[], ['off-mark'], []]);
  });
});

test.each([
  { diluent: '0' },
  { amount: '5,000' },
  { price: 'free' },
  { labelConcentration: '8 mg' },
])('bad input gives no result: %j', (texts) => {
  const answer = mixed('5', '2', '250', texts);
  expect([answer.mix, answer.plan, answer.wrong.length]).toEqual([undefined, undefined, 1]);
});
