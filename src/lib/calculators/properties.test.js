import fc from 'fast-check';
import { convert, partAmounts } from '../draw/amounts';
import { exact, sum, toDecimal } from '../numbers/exact';
import { diluentForDraw, suggestDiluents } from './diluent';
import { doseInDraw, planDraw } from '../draw/plan';
import { SYRINGES } from '../draw/syringes';
import { blendOf, codesOf, reconstitute } from './testing/typed';
import { concentrationAfterTopUp, diluentToReach } from '../draw/top-up';

const decimals = (max, places) =>
  fc.integer({ min: 1, max }).map((whole) => exact(whole).div(10 ** places));
const totalsMg = decimals(1000, 1).map((amount) => amount.add(1));
const diluentsMl = decimals(95, 1).map((volumeMl) => volumeMl.add(exact('0.4')));
const dosesMg = decimals(10_000, 3);
const syringes = fc.constantFrom(...SYRINGES);
const massUnits = fc.constantFrom('mg', 'mcg');

const typedAs = (amountMg, unit) => `${toDecimal(convert(amountMg, 'mg', unit))} ${unit}`;

const planOf = (total, diluentMl, amount, syringe) =>
  planDraw({
    dose: { amount, unit: 'mg' },
    mix: { unit: 'mg', total, concentration: total.div(diluentMl) },
    syringe,
  });
const plans = fc.tuple(totalsMg, diluentsMl, dosesMg, syringes).map((inputs) => planOf(...inputs));

const holds = (...property) => fc.assert(fc.property(...property), { numRuns: 300 });

test('dose to draw and back is exact', () => {
  holds(plans, ({ dose, mix, volumeMl }) => {
    const back = doseInDraw(volumeMl, mix);
    return convert(back.amount, back.unit, 'mg').equals(dose.amount);
  });
});

test('the unit a value is typed in never changes the answer', () => {
  holds(totalsMg, diluentsMl, dosesMg, massUnits, massUnits, (total, diluentMl, dose, ...units) => {
    const [inMg, inOthers] = [['mg', 'mg'], units].map(([vialUnit, doseUnit]) => {
      const { plan, supply } = reconstitute({
        amount: typedAs(total, vialUnit),
        diluent: toDecimal(diluentMl),
        dose: typedAs(dose, doseUnit),
      });
      return [plan.volumeMl, supply, codesOf(plan).filter((code) => code !== 'unit-slip')];
    });
    expect(inOthers).toEqual(inMg);
  });
});

test('the marks shown are neighbours around the draw, and give what they say', () => {
  holds(plans, ({ marks, volumeMl, syringe, mix, exactOn }) => {
    fc.pre(marks.length > 0);
    const [below, above] = marks.map((mark) => mark.volumeMl);
    expect(below.lt(volumeMl) && above.gt(volumeMl) && below.divisible(syringe.markMl)).toBe(true);
    expect(above.sub(below)).toEqual(syringe.markMl);
    marks.forEach((mark) => expect(mark.amount).toEqual(mark.volumeMl.mul(mix.concentration)));
    if (exactOn) expect(volumeMl.divisible(exactOn.markMl)).toBe(true);
  });
});

test('each suggested diluent does what it claims, and no exact one is missed', () => {
  const totals = fc.constantFrom(2, 5, 10, 15, 30).map(exact);
  const doses = fc.array(
    decimals(60, 1).map((dose) => dose.div(2)),
    { minLength: 1, maxLength: 3 },
  );
  holds(totals, doses, syringes, (total, amounts, syringe) => {
    const plansAt = (diluentMl) =>
      amounts.map((amount) => planOf(total, diluentMl, amount, syringe));
    const isExact = (diluentMl) =>
      plansAt(diluentMl).every(
        ({ volumeMl, marks }) =>
          !marks.length && volumeMl.gte(exact('0.05')) && volumeMl.lte(syringe.capacityMl),
      );
    const { verdict, options } = suggestDiluents({ total, amounts, syringe });
    const everyVolume = Array.from({ length: 26 }, (_, step) => exact(step + 5).div(10));
    expect(verdict === 'exact').toBe(everyVolume.some(isExact));
    for (const { diluentMl, drawsMl } of options) {
      expect(everyVolume).toContainEqual(diluentMl);
      expect(isExact(diluentMl)).toBe(verdict === 'exact');
      expect(drawsMl).toEqual(plansAt(diluentMl).map((plan) => plan.volumeMl));
    }
  });
});

test('the diluent solved for a draw gives that draw', () => {
  holds(totalsMg, dosesMg, decimals(100, 2), (total, amount, drawMl) => {
    const { diluentMl } = diluentForDraw({ total, amount, drawMl });
    return planOf(total, diluentMl, amount, SYRINGES[0]).volumeMl.equals(drawMl);
  });
});

test("a blend's parts sum to the whole", () => {
  const blends = fc.array(totalsMg.map(toDecimal), { minLength: 2, maxLength: 5 });
  holds(blends, fc.option(fc.nat(1)), dosesMg, (amounts, dosePart, dose) => {
    const { plan, mix } = reconstitute({
      parts: blendOf(...amounts),
      dosePart,
      diluent: '3',
      dose: typedAs(dose, 'mg'),
    });
    const delivered = partAmounts(plan.dose, mix.parts).map((part) => part.amount);
    expect(sum(delivered)).toEqual(plan.amount);
    expect(dosePart === null ? plan.amount : delivered[dosePart]).toEqual(dose);
  });
});

test('a top-up to a concentration reaches it', () => {
  holds(totalsMg, totalsMg, decimals(99, 2), (left, concentration, share) => {
    const [vial, target] = [{ left, concentration }, concentration.mul(share)];
    return concentrationAfterTopUp(vial, diluentToReach(vial, target)).equals(target);
  });
});
