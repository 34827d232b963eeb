import { exact, roundToSignificant, squareRoot, sum, ZERO } from '../numbers/exact';
import { withdrawal } from './amounts';
import { deadSpaceOf } from './combined';

/** Where no fraction is the exact split of a dose, it is given to this many digits. */
const SPLIT_DIGITS = 12;

const volumeOf = (dose, mix) => withdrawal(dose, mix)?.volumeMl ?? ZERO;

/** A dose's volume from each of its vials, and how many times over the first `holds` it. */
const measure = ({ dose, mix, nextMix }) => ({
  firstMl: volumeOf(dose, mix),
  nextMl: volumeOf(dose, nextMix),
  holds: mix.left.div(withdrawal(dose, mix).amount),
});

/**
 * Each of the `finishing` {dose, mix, nextMix} takes all that its first vial can give, and the rest
 * from the next. This gives the first vial's part of each dose, in the dose's unit: the whole dose
 * where that vial holds it. The {dose, mix} draws `beside` them are in the same syringe.
 *
 * A syringe that holds V and loses d delivers V ÷ (V + d) of what each vial gives up. That sets the
 * split, and between vials of two strengths the split sets V, so V is the root of a quadratic.
 */
export function amountsThatFinish(finishing, beside) {
  const lostMl = deadSpaceOf([
    ...beside.map(({ mix }) => mix),
    ...finishing.flatMap(({ mix, nextMix }) => [mix, nextMix]),
  ]);
  const besideMl = sum(beside.map(({ dose, mix }) => volumeOf(dose, mix)));
  const measured = finishing.map(measure);
  // A vial with no concentration has no volume, and so no share of the loss.
  const partGiven = ({ holds, firstMl }, delivered) =>
    firstMl.gt(0) ? holds.mul(delivered) : holds;

  function syringeMlAt(delivered, isWhole) {
    const volumesMl = measured.map((each) => {
      const part = isWhole(each) ? exact(1) : partGiven(each, delivered);
      return each.firstMl.sub(each.nextMl).mul(part).add(each.nextMl);
    });
    return sum([besideMl, ...volumesMl]);
  }

  function suffices({ holds, firstMl }) {
    if (holds.lt(1) || firstMl.equals(0)) return holds.gte(1);
    const needed = holds.inverse();
    const syringeMl = syringeMlAt(needed, (each) => partGiven(each, needed).gte(1));
    return syringeMl.gte(needed.mul(syringeMl.add(lostMl)));
  }

  // V = leastMl + (mostMl − leastMl) × V ÷ (V + d)
  const [leastMl, mostMl] = [0, 1].map((delivered) => syringeMlAt(delivered, suffices));
  const half = mostMl.sub(lostMl).div(2);
  const { root, isExact } = squareRoot(half.mul(half).add(leastMl.mul(lostMl)));
  const syringeMl = half.add(root);
  const delivered = lostMl.gt(0) ? syringeMl.div(syringeMl.add(lostMl)) : 1;

  return measured.map((each, index) => {
    const amount = exact(finishing[index].dose.amount);
    if (suffices(each)) return amount;
    const given = amount.mul(partGiven(each, delivered));
    return isExact ? given : roundToSignificant(given, SPLIT_DIGITS);
  });
}
