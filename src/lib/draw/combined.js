import { clamp, sum, ZERO } from '../numbers/exact';
import { withdrawal } from './amounts';
import { planDraw } from './plan';
import { syringeThatHits } from './marks';

export const MIN_DRAWS = 2;
export const MAX_DRAWS = 4;

const isAboutTotal = ({ code }) => code === 'over-1-ml' || code === 'over-syringe';

/** A draw's mix, less what the `earlier` ones took from the same saved vial. */
function mixAfter(earlier, { mix, vialId }) {
  if (!vialId || !mix.left) return mix;
  const taken = sum(earlier.filter((plan) => plan.vialId === vialId).map((plan) => plan.cost));
  return { ...mix, left: clamp(mix.left.sub(taken), ZERO, mix.left) };
}

/** The dead space of a syringe that is filled from these mixes: the largest that any gives. */
export const deadSpaceOf = (mixes) =>
  mixes
    .map((mix) => mix.deadSpaceMl ?? ZERO)
    .reduce((most, each) => (each.gt(most) ? each : most), ZERO);

/**
 * The same {dose, mix} draws, for one syringe. Its dead space is lost once, so each mix keeps only
 * its share of it by volume.
 */
export function withSharedDeadSpace(draws) {
  const volumesMl = draws.map(({ dose, mix }) => withdrawal(dose, mix)?.volumeMl ?? ZERO);
  const totalMl = sum(volumesMl);
  const deadSpaceMl = deadSpaceOf(draws.map(({ mix }) => mix));
  if (totalMl.equals(0) || deadSpaceMl.equals(0)) return draws;
  return draws.map((draw, index) => ({
    ...draw,
    mix: { ...draw.mix, deadSpaceMl: deadSpaceMl.mul(volumesMl[index]).div(totalMl) },
  }));
}

/** Several {dose, mix, vialId?} pulled in turn into one syringe. Null if any of them has no volume. */
export function planCombined(draws, syringe) {
  const plans = [];
  for (const draw of withSharedDeadSpace(draws)) {
    const plan = planDraw({
      dose: draw.dose,
      mix: mixAfter(plans, draw),
      syringe,
      startMl: plans.at(-1)?.endMl ?? ZERO,
    });
    if (!plan?.volumeMl) return null;
    plans.push({ ...plan, vialId: draw.vialId });
  }
  const levelsMl = plans.map((plan) => plan.endMl);
  const pulls = plans.map((plan) => ({
    ...plan,
    exactOn: null,
    warnings: plan.warnings.filter((warning) => !isAboutTotal(warning)),
  }));
  const warnings = plans.at(-1).warnings.filter(isAboutTotal);
  const numbered = pulls.flatMap((pull, index) =>
    pull.warnings.map(({ code, message }) => ({ code, message: `Draw ${index + 1}: ${message}` })),
  );
  return {
    pulls,
    levelsMl,
    totalMl: levelsMl.at(-1),
    exactOn: plans.some((plan) => plan.marks.length) ? syringeThatHits(levelsMl, syringe) : null,
    warnings,
    allWarnings: [...numbered, ...warnings],
  };
}
