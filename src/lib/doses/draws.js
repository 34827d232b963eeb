import { withdrawal } from '../draw/amounts';
import { planCombined, withSharedDeadSpace } from '../draw/combined';
import { planDraw } from '../draw/plan';
import { exact, exactOrNull, sum, ZERO } from '../numbers/exact';

const volumeOf = (dose, mix) => withdrawal(dose, mix)?.volumeMl ?? ZERO;
const withAmount = (dose, amount) => ({ ...dose, amount, derived: true });

/**
 * How much of a dose is still in a vial, in the dose's unit, once the vial has borne its share of
 * the dead space. Null where the vial holds none of the dose or all of it.
 */
function amountThatFinishes(dose, mix, nextMix) {
  const whole = withdrawal(dose, mix);
  if (!whole || !withdrawal(dose, nextMix) || !mix.left.gt(0) || mix.left.gte(whole.cost)) {
    return null;
  }
  const held = exact(dose.amount).mul(mix.left).div(whole.amount);
  if (!whole.volumeMl || !mix.deadSpaceMl?.gt(0)) return held;
  const first = held.lt(exact(dose.amount)) ? held : exact(dose.amount);
  const syringeMl = sum([
    volumeOf(withAmount(dose, first), mix),
    volumeOf(withAmount(dose, exact(dose.amount).sub(first)), nextMix),
  ]);
  return held.mul(syringeMl).div(syringeMl.add(mix.deadSpaceMl));
}

/** A saved dose from two vials keeps what the first gave, as that vial has nothing more. */
function amountFirstDrawn({ draft, edited, vial }) {
  const isSame = (name) => edited?.[name] === draft[name];
  if (!edited?.secondAmount || edited.vialId !== vial.id || !['unit', 'part'].every(isSame)) {
    return null;
  }
  return exact(edited.amount).sub(exact(edited.secondAmount));
}

/**
 * The draws that make up a dose, each as {dose, mix, vialId}: one, or two where it has a `second`
 * vial and the first cannot give it all. A draw that `empties` its vial takes all that is left.
 */
export function drawsFor(context, second) {
  const { draft, vial, mix } = context;
  const dose = { amount: draft.amount, unit: draft.unit, part: draft.part, derived: draft.derived };
  const single = [{ dose, mix, vialId: vial?.id ?? null }];
  if (!vial || !second) return single;

  const rest = exactOrNull(draft.secondAmount);
  const stated = rest ? exact(dose.amount).sub(rest) : amountFirstDrawn(context);
  const first = stated ?? amountThatFinishes(dose, mix, second.mix);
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
