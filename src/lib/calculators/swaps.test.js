import fc from 'fast-check';
import { saveDose } from '@/src/store/actions/doses';
import { addVials } from '@/src/store/actions/vials';
import { openTracker, questionIn } from '@/test/tracker';
import { reviewInjection } from '../doses/review';
import { convert } from '../draw/amounts';
import { labelValues, readLabel } from '../draw/label';
import { syringeById } from '../draw/syringes';
import { OTHER_MASS_UNIT } from '../draw/wording';
import { exact, toExactText } from '../numbers/exact';
import { FIELDS } from '../numbers/fields';
import { entryOf, readNumber } from '../numbers/read';
import { BLANK_DRAW, solveCombined, solveDoseToDraw } from './forms/draw';
import { BLANK_RECONSTITUTION, solveReconstitution } from './forms/reconstitution';
import { BLANK_TOP_UP, solveTopUp } from './forms/top-up';

const syringe = syringeById(null);
const among = (...values) => fc.constantFrom(...values.map(exact));
const massUnit = fc.constantFrom('mg', 'mcg');
const typed = (amountMg, unit, per = '') => entryOf(convert(amountMg, 'mg', unit), unit + per);
const swapped = (entry) => ({
  ...entry,
  unit: entry.unit.replace(/^\w+/, (unit) => OTHER_MASS_UNIT[unit]),
});

/** A vial that could be bought, and a dose that draws to a mark. Each is typed in mg or mcg. */
const cases = fc
  .record({
    total: among('0.5', 1, 2, 5, 10, 15, 20, 30, 60, 100, 500, 1000),
    volumeMl: among(1, '1.5', 2, '2.5', 3, 5),
    drawMl: fc.integer({ min: 1, max: 50 }).map((marks) => syringe.markMl.mul(marks)),
    labelUnit: massUnit,
    doseUnit: massUnit,
  })
  .map((given) => ({ ...given, concentration: given.total.div(given.volumeMl) }))
  .filter(({ concentration }) => concentration.lte(400))
  .map((given) => ({
    ...given,
    dose: typed(given.concentration.mul(given.drawMl), given.doseUnit),
  }));

const LABELS = {
  powder: ({ total, volumeMl, labelUnit }) => ({
    amount: typed(total, labelUnit),
    diluent: entryOf(volumeMl, 'mL'),
  }),
  'powder with a stated concentration': (vial) => ({
    ...LABELS.powder(vial),
    labelConcentration: typed(vial.concentration, vial.doseUnit, '/mL'),
  }),
  liquid: ({ concentration, volumeMl, labelUnit }) => ({
    form: 'liquid',
    strength: typed(concentration, labelUnit),
    liquid: entryOf(volumeMl, 'mL'),
  }),
};

const concentrationIn = ({ concentration, labelUnit }) => typed(concentration, labelUnit, '/mL');

/** The same values once for each field of mass, with that field's unit swapped. */
const slipsOf = (values) =>
  Object.entries(values)
    .filter(([, entry]) => /^(mg|mcg)/.test(entry.unit))
    .map(([name, entry]) => ({ ...values, [name]: swapped(entry) }));

const objectionsIn = ({ doubt, plan, combined, wrong }) => [
  ...(doubt ? [doubt.code] : wrong),
  ...(combined?.allWarnings ?? plan?.warnings ?? []).map(({ code }) => code),
];

function tellsEverySlip(valuesOf, solve) {
  fc.assert(
    fc.property(cases, (given) => {
      const values = valuesOf(given);
      const answer = solve(values);
      expect([Boolean(answer.plan ?? answer.combined), objectionsIn(answer)]).toEqual([true, []]);
      for (const slip of slipsOf(values)) expect(objectionsIn(solve(slip))).not.toEqual([]);
    }),
    { numRuns: 300 },
  );
}

describe('a swap of mg and mcg in any one field is told, and the right entry passes', () => {
  test.each(Object.keys(LABELS))('in Reconstitution, for a %s', (kind) => {
    tellsEverySlip(
      (given) => ({ ...LABELS[kind](given), dose: given.dose }),
      (values) => solveReconstitution({ ...BLANK_RECONSTITUTION, ...values }, syringe),
    );
  });

  test.each([
    ['concentration', (given) => ({ labelConcentration: concentrationIn(given) })],
    ['liquid', LABELS.liquid],
  ])('in Mixing and draw, for a %s', (_, sourceOf) => {
    tellsEverySlip(
      (given) => ({ ...sourceOf(given), dose: given.dose }),
      (values) => solveDoseToDraw({ ...BLANK_DRAW, ...values }, syringe),
    );
  });

  test('for one of several vials', () => {
    tellsEverySlip(
      (given) => ({ labelConcentration: concentrationIn(given), dose: given.dose }),
      (values) => solveCombined([{ ...BLANK_DRAW, ...values }], syringe, []),
    );
  });

  test('in a top-up', () => {
    tellsEverySlip(
      (given) => ({
        by: 'concentration',
        left: typed(given.concentration.mul(2), given.labelUnit),
        concentration: typed(given.concentration.mul('1.25'), given.labelUnit, '/mL'),
        wanted: concentrationIn(given),
        dose: given.dose,
      }),
      (values) => solveTopUp({ ...BLANK_TOP_UP, ...values }, syringe),
    );
  });

  test('in a blend whose parts are typed in mg', () => {
    const partsMg = fc
      .array(among(1, 2, 5, 10), { minLength: 1, maxLength: 3 })
      .map((parts) => [...parts, exact(10)]);
    const solve = (amounts) => {
      const parts = amounts.map((amount) => ({ name: '', amount }));
      return solveReconstitution(
        { ...BLANK_RECONSTITUTION, parts, diluent: entryOf(3, 'mL') },
        syringe,
      );
    };
    fc.assert(
      fc.property(partsMg, fc.option(among(50, 80)), (parts, largest) => {
        const amounts = [...parts, ...(largest ? [largest] : [])].map((amount) =>
          typed(amount, 'mg'),
        );
        expect(solve(amounts).doubt).toBeNull();
        for (const slip of slipsOf(amounts))
          expect(solve(Object.values(slip)).doubt).not.toBeNull();
      }),
    );
  });

  /** What adding the vial and then logging the dose raise, and at which of the two. */
  async function objectionsOnSaving({ dose, ...label }) {
    const tracker = await openTracker();
    const peptideId = await tracker.peptide();
    const figures = readLabel({ ...labelValues(), ...label });
    const { concentration, diluentMl, statedUnit } = figures;
    const input = { ...figures, peptideId, opening: { concentration, diluentMl, statedUnit } };
    if (await questionIn(tracker.run(addVials, input))) return 'vial';
    const { value, unit } = readNumber(dose, FIELDS.dose);
    const [{ id: vialId }] = tracker.state.vials.all();
    const amount = toExactText(value);
    const log = { peptideId, vialId, amount, unit, part: null, siteId: 'thigh-L' };
    const { now } = tracker.clock;
    if (reviewInjection(tracker.state, { doses: [log], takenAt: now }, now).warnings.length)
      return 'dose';
    return (await questionIn(tracker.run(saveDose, log))) ? 'dose' : null;
  }

  test.each(Object.keys(LABELS))('in Add vial and Log Dose, for a %s', (kind) =>
    fc.assert(
      fc.asyncProperty(cases, async (given) => {
        const values = { ...LABELS[kind](given), dose: given.dose };
        expect(await objectionsOnSaving(values)).toBeNull();
        // A thousandth of a strong vial, or a thousand weak ones, could be a real vial too.
        const isUsualStrength = given.concentration.gt('0.6') && given.concentration.lt(100);
        for (const slip of slipsOf(values)) {
          const place = await objectionsOnSaving(slip);
          if (slip.dose === values.dose && isUsualStrength) expect(place).toBe('vial');
          else expect(place).not.toBeNull();
        }
      }),
      { numRuns: 60 },
    ),
  );
});
