import { exact, toExactText } from '../numbers/exact';
import { doubtAbout, settleFigures } from './doubts';
import { capacityOf, settleTopUp } from './top-up';

const powder = (total, diluentMl, more) => ({
  form: 'powder',
  unit: 'mg',
  total,
  diluentMl,
  concentration: diluentMl && exact(total).div(diluentMl),
  ...more,
});
const liquid = (concentration, statedUnit, more) => ({
  form: 'liquid',
  unit: 'mg',
  concentration,
  statedUnit,
  ...more,
});

const labelsOf = (figures) => doubtAbout(figures)?.choices.map(({ label }) => label);

/** Runs as the app runs an action: again after each question, here with these answers in turn. */
function answering(settle, ...values) {
  const answers = {};
  for (;;) {
    try {
      return settle(answers);
    } catch (question) {
      if (!values.length) throw question;
      answers[question.code] = values.shift();
    }
  }
}

test.each([
  [liquid('0.1', 'mcg'), undefined],
  [liquid('0.0999', 'mcg'), ['99.9 mg/mL', '99.9 mcg/mL']],
  [liquid('600', 'mg'), undefined],
  [liquid('601', 'mg'), ['601 mcg/mL', '601 mg/mL']],
  [liquid('0.005', 'mcg', { statedPerMl: '0.5' }), ['2.5 mg per 0.5 mL', '2.5 mcg per 0.5 mL']],
  [liquid('0.05', 'mg'), ['Yes, 0.05 mg/mL']],
  [powder('2000', null), undefined],
  [powder('5000', '2'), ['5,000 mcg', '5,000 IU', '5,000 mg']],
  [powder('0.005', null, { amountUnit: 'mcg' }), ['5 mg', '5 mcg']],
  [powder('1000', '1'), ['1,000 mcg in 1 mL', '1,000 mg in 1 mL']],
  [powder('5', '200'), ['Yes, 5 mg in 200 mL']],
  [powder('5000', '2', { unit: 'IU' }), undefined],
  [powder('10', '2', { concentration: '6.25', statedUnit: 'mg' }), undefined],
  [
    powder('10', '2', { concentration: '10', statedUnit: 'mg' }),
    [
      'It came as a liquid: 2 mL at 10 mg/mL',
      '5 mg/mL, as I mixed it',
      '10 mg/mL, as the label says',
    ],
  ],
])('the choices for case %#', (figures, labels) => {
  expect(labelsOf(figures)).toEqual(labels);
});

describe('in an action', () => {
  const settled = (figures, ...values) => {
    const { form, total, unit, concentration } = answering(
      (answers) => settleFigures(answers, figures),
      ...values,
    );
    return `${form} ${toExactText(total)} ${unit} at ${toExactText(concentration)}`;
  };

  test.each([
    ['mcg', 'powder 5 mg at 2.5'],
    ['IU', 'powder 5000 IU at 2500'],
    [true, 'powder 5000 mg at 2500'],
  ])('5000 mg in 2 mL, answered %s, is saved as %s', (answer, outcome) => {
    expect(settled(powder('5000', '2'), answer)).toBe(outcome);
  });

  test.each([
    ['liquid', 'liquid 20 mg at 10'],
    ['mixed', 'powder 10 mg at 5'],
    [true, 'powder 10 mg at 10'],
  ])('10 mg in 2 mL labelled 10 mg/mL, answered %s, is saved as %s', (answer, outcome) => {
    expect(settled(powder('10', '2', { concentration: '10', statedUnit: 'mg' }), answer)).toBe(
      outcome,
    );
  });

  test('answers that lead back to the first figures confirm them', () => {
    const figures = powder('0.04', '0.05', { amountUnit: 'mcg' });
    expect(settled(figures, 'mg', 'mcg')).toBe('powder 0.04 mg at 0.8');
  });

  test('a liquid’s total follows the unit of its strength', () => {
    expect(settled(liquid('0.01', 'mcg', { total: '0.02' }), 'mg')).toBe('liquid 20 mg at 10');
  });

  test('what a vial was saved with is not asked again, but another odd figure is', () => {
    const vial = liquid('0.05', 'mcg', { total: '0.1', topUps: [] });
    expect(settleFigures({}, vial, vial)).toBe(vial);
    expect(() => settleFigures({}, { ...vial, concentration: '0.005' }, vial)).toThrow('5 mcg/mL?');
  });
});

describe('a top-up', () => {
  const vial = { total: '10', concentration: '5', topUps: [] };
  const adding = (addedMl, more) => (answers) =>
    settleTopUp(answers, {
      mix: { unit: 'mg', left: exact(10), concentration: exact(5) },
      addedMl: exact(addedMl),
      capacityMl: capacityOf({ ...vial, ...more }),
    });

  test('may fill a vial to 3 mL, its first fill or what was confirmed', () => {
    for (const settle of [
      adding(1),
      adding(8, { topUps: [{ from: '1' }] }),
      adding(3, { capacityMl: '5' }),
    ]) {
      expect(settle({})).toEqual({ capacityMl: null });
    }
  });

  test('asks beyond that, naming what is added, and the vial remembers', () => {
    expect(() => adding(2)({})).toThrow(
      'Adding 2 mL makes 4 mL of liquid, which is more than a 3 mL',
    );
    expect(answering(adding(2), true)).toEqual({ capacityMl: exact(4) });
  });
});
