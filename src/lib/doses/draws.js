import { withdrawal } from '../draw/amounts';
import { planCombined, withSharedDeadSpace } from '../draw/combined';
import { amountsThatFinish } from '../draw/finishing';
import { planDraw } from '../draw/plan';
import { splitByVial } from '../history/injections';
import { exact, exactOrNull, ZERO } from '../numbers/exact';

const withAmount = (dose, amount) => ({ ...dose, amount, derived: true });

const doseOf = ({ draft: { amount, unit, part, derived } }) => ({ amount, unit, part, derived });

/** A saved dose from two vials keeps what the first gave. If it emptied that vial, it still does. */
function amountFirstDrawn(dose, { edited, vial, mix }) {
  if (!edited?.secondAmount || edited.vialId !== vial.id) return null;
  const [first] = splitByVial(edited);
  const [given, whole] = [first, dose].map((each) => withdrawal(each, mix)?.amount);
  if (!given || !whole || mix.left.equals(exact(first.deducted ?? ZERO))) return null;
  // The edit may give the dose in another unit, or as another part of a blend.
  return exact(dose.amount).mul(given).div(whole);
}

/** A dose's draws, where the first vial gives this much of it. One that `empties` takes all it has. */
function drawsOfDose(context, first, empties) {
  const { vial, mix, second } = context;
  const dose = doseOf(context);
  if (!first?.gt(0) || first.gte(exact(dose.amount))) {
    return [{ dose, mix, vialId: vial?.id ?? null }];
  }
  return [
    {
      dose: withAmount(dose, first),
      // What is left sets this draw, so it can never be too much for the vial.
      mix: empties ? { ...mix, left: mix.total } : mix,
      vialId: vial.id,
      empties: empties ? mix.left : null,
    },
    {
      dose: withAmount(dose, exact(dose.amount).sub(first)),
      mix: second.mix,
      vialId: second.vial.id,
    },
  ];
}

/** A dose's draws, or null where what is left in its first vial has to settle them. */
function settledDraws(context) {
  if (!context.vial || !context.second) return drawsOfDose(context);
  const dose = doseOf(context);
  const rest = exactOrNull(context.draft.secondAmount);
  const stated = rest ? exact(dose.amount).sub(rest) : amountFirstDrawn(dose, context);
  const canSplit = withdrawal(dose, context.mix) && withdrawal(dose, context.second.mix);
  return stated || !canSplit ? drawsOfDose(context, stated) : null;
}

/**
 * For each dose in one syringe, its draws as {dose, mix, vialId}: none while it has no amount, and
 * two where it has a `second` vial and the first cannot give it all.
 */
export function drawsFor(doses) {
  const settled = doses.map((dose) => (dose.draft.amount ? settledDraws(dose) : []));
  const open = doses.filter((_, index) => !settled[index]);
  if (!open.length) return settled;
  const beside = settled.filter(Boolean).flat();
  const finishing = open.map((each) => ({
    dose: doseOf(each),
    mix: each.mix,
    nextMix: each.second.mix,
  }));
  const firsts = amountsThatFinish(finishing, beside);
  return doses.map((dose, index) => settled[index] ?? drawsOfDose(dose, firsts.shift(), true));
}

/**
 * What a draw takes from its vial. One that empties it takes all that is left, and whatever that
 * differs from its share of the dead space falls to the dose's next draw: none is lost or made up.
 */
function costOf(draws, plans, index) {
  const [{ cost, mix }, earlier] = [plans[index], plans[index - 1]];
  const emptied = draws[index - 1]?.empties;
  if (!emptied || !earlier.volumeMl) return draws[index].empties ?? cost;
  const owedMl = earlier.cost.sub(emptied).div(earlier.mix.concentration);
  return cost.add(owedMl.mul(mix.concentration ?? ZERO));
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
    plans: plans.map((plan, index) => plan && { ...plan, cost: costOf(draws, plans, index) }),
    levelsMl: plans.every((plan) => plan?.volumeMl) ? plans.map((plan) => plan.endMl) : [],
    warnings: combined ? combined.allWarnings : plans.flatMap((plan) => plan?.warnings ?? []),
  };
}
