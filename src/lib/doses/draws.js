import { withdrawal } from '../draw/amounts';
import { deadSpaceOf, planCombined, withSharedDeadSpace } from '../draw/combined';
import { planDraw } from '../draw/plan';
import { splitByVial } from '../history/injections';
import { exact, exactOrNull, sum, ZERO } from '../numbers/exact';

const volumeOf = (dose, mix) => withdrawal(dose, mix)?.volumeMl ?? ZERO;
const withAmount = (dose, amount) => ({ ...dose, amount, derived: true });

const doseOf = ({ draft: { amount, unit, part, derived } }) => ({ amount, unit, part, derived });

/**
 * How much of a dose is still in a vial, in the dose's unit, once the vial has borne its share of
 * the dead space. `othersMl` is what other doses add to the syringe. Between vials of two strengths
 * the split moves the volume that sets the share, so that volume is taken without dead space.
 */
function amountThatFinishes(dose, mix, nextMix, { deadSpaceMl, othersMl }) {
  const whole = withdrawal(dose, mix);
  if (!whole || !withdrawal(dose, nextMix)) return null;
  const amount = exact(dose.amount);
  const held = amount.mul(mix.left).div(whole.amount);
  if (!whole.volumeMl) return held;
  const first = held.lt(amount) ? held : amount;
  const syringeMl = sum([
    othersMl,
    volumeOf(withAmount(dose, first), mix),
    volumeOf(withAmount(dose, amount.sub(first)), nextMix),
  ]);
  return first.gt(0) ? held.mul(syringeMl).div(syringeMl.add(deadSpaceMl)) : null;
}

/** A saved dose from two vials keeps what the first gave. If it emptied that vial, it still does. */
function amountFirstDrawn(dose, { edited, vial, mix }) {
  if (!edited?.secondAmount || edited.vialId !== vial.id) return null;
  const [first] = splitByVial(edited);
  const [given, whole] = [first, dose].map((each) => withdrawal(each, mix)?.amount);
  if (!given || !whole || mix.left.equals(exact(first.deducted ?? ZERO))) return null;
  // The edit may give the dose in another unit, or as another part of a blend.
  return exact(dose.amount).mul(given).div(whole);
}

function drawsOfDose(context, syringe) {
  const { draft, vial, mix, second } = context;
  const dose = doseOf(context);
  const single = [{ dose, mix, vialId: vial?.id ?? null }];
  if (!vial || !second) return single;

  const rest = exactOrNull(draft.secondAmount);
  const stated = rest ? exact(dose.amount).sub(rest) : amountFirstDrawn(dose, context);
  const first = stated ?? amountThatFinishes(dose, mix, second.mix, syringe);
  if (!first?.gt(0) || first.gte(exact(dose.amount))) return single;
  return [
    {
      dose: withAmount(dose, first),
      // What is left sets this draw, so it can never be too much for the vial.
      mix: stated ? mix : { ...mix, left: mix.total },
      vialId: vial.id,
      empties: stated ? null : mix.left,
    },
    {
      dose: withAmount(dose, exact(dose.amount).sub(first)),
      mix: second.mix,
      vialId: second.vial.id,
    },
  ];
}

/**
 * For each dose in one syringe, its draws as {dose, mix, vialId}: none while it has no amount, and
 * two where it has a `second` vial and the first cannot give it all. A draw that `empties` its vial
 * takes all that is left.
 */
export function drawsFor(doses) {
  const filled = doses.filter(({ draft }) => draft.amount);
  const deadSpaceMl = deadSpaceOf(
    filled.flatMap(({ mix, second }) => (second ? [mix, second.mix] : [mix])),
  );
  return doses.map((dose) => {
    if (!filled.includes(dose)) return [];
    const others = filled.filter((other) => other !== dose);
    const othersMl = sum(others.map((other) => volumeOf(doseOf(other), other.mix)));
    return drawsOfDose(dose, { deadSpaceMl, othersMl });
  });
}

/**
 * Plans the draws of one syringe: a plan for each (null where IU and mass cannot meet), the running
 * `levelsMl` if all have a volume, and the `warnings` about them.
 */
export function planDraws(draws, syringe) {
  const combined = draws.length > 1 && planCombined(draws, syringe);
  const plans = combined
    ? combined.pulls
    : withSharedDeadSpace(draws).map((draw) => planDraw({ ...draw, syringe }));
  return {
    plans: plans.map((plan, index) => plan && { ...plan, cost: draws[index].empties ?? plan.cost }),
    levelsMl: plans.every((plan) => plan?.volumeMl) ? plans.map((plan) => plan.endMl) : [],
    warnings: combined ? combined.allWarnings : plans.flatMap((plan) => plan?.warnings ?? []),
  };
}
