import { exact, toDecimal, ZERO } from '../numbers/exact';
import { marksAround, nearestOf } from '../draw/marks';
import { USUAL_VIAL_CAPACITY_ML } from '../draw/top-up';

export const LEAST_DRAW_ML = exact('0.05');

const FIRST_TENTH = 5;
const MOST_SUGGESTIONS = 4;

const largest = (values) => values.reduce((most, value) => (value.gt(most) ? value : most), ZERO);

function roundness({ diluentMl }) {
  if (diluentMl.d === 1n) return 0;
  return diluentMl.d === 2n ? 1 : 2;
}

/** One volume of diluent: each dose's draw, how far it is `outside` the syringe's usable range, and `off` a mark. */
function assess(diluentMl, { total, amounts, syringe }) {
  const drawsMl = amounts.map((amount) => amount.div(total).mul(diluentMl));
  const outside = drawsMl.flatMap((ml) => [LEAST_DRAW_ML.div(ml), ml.div(syringe.capacityMl)]);
  const off = drawsMl.map((ml) => nearestOf(marksAround(ml, syringe))?.error.abs() ?? ZERO);
  return {
    diluentMl,
    drawsMl,
    outside: largest(outside.map((ratio) => ratio.sub(1))),
    off: largest(off),
  };
}

const byMerit = (a, b) =>
  a.outside.compare(b.outside) || a.off.compare(b.off) || roundness(a) - roundness(b);

/**
 * The best volumes for drawing these `amounts` (in the unit of `total`). The verdict is 'exact'
 * when every dose lands on a mark; otherwise one closest volume is given, as 'off-mark' or, if
 * some draw is too small or too large for the syringe, 'out-of-range'.
 */
export function suggestDiluents({ capacityMl = USUAL_VIAL_CAPACITY_ML, ...vial }) {
  const options = [];
  for (let tenths = FIRST_TENTH; capacityMl.mul(10).gte(tenths); tenths++) {
    options.push(assess(exact(tenths).div(10), vial));
  }
  options.sort(byMerit);
  const perfect = options.filter(({ outside, off }) => outside.equals(0) && off.equals(0));
  if (perfect.length) return { verdict: 'exact', options: perfect.slice(0, MOST_SUGGESTIONS) };
  return { verdict: options[0].outside.gt(0) ? 'out-of-range' : 'off-mark', options: [options[0]] };
}

/**
 * The diluent that makes a dose a chosen volume. One that never ends as a decimal cannot be
 * measured or typed, so `usable` is the nearest 0.01 mL, with the draw that it really gives.
 */
export function diluentForDraw({ total, amount, drawMl, capacityMl = USUAL_VIAL_CAPACITY_ML }) {
  const diluentMl = total.div(amount).mul(drawMl);
  const usableMl = toDecimal(diluentMl) ? diluentMl : diluentMl.round(2);
  return {
    diluentMl,
    overCapacity: diluentMl.gt(capacityMl),
    usable: usableMl.gt(0)
      ? { diluentMl: usableMl, drawsMl: [amount.div(total).mul(usableMl)] }
      : null,
  };
}
