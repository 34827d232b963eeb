import { withdrawal } from './amounts';
import { exact, ZERO } from '../numbers/exact';
import { marksAround, syringeThatHits } from './marks';
import { warningsFor } from './warnings';
import { inLabelUnit } from './wording';

/**
 * Everything about drawing one dose; null if IU and mass cannot meet. Beside its inputs the plan
 * has the withdrawal (`amount`, `volumeMl`, `cost`), the level to pull to (`endMl`), the `marks`
 * around it with the dose that each gives, a syringe that it is `exactOn`, and the `warnings`.
 */
export function planDraw({ dose, mix, syringe, startMl = ZERO }) {
  const taken = withdrawal(dose, mix);
  if (!taken) return null;
  const endMl = taken.volumeMl && startMl.add(taken.volumeMl);
  const marks = (taken.volumeMl?.gt(0) ? marksAround(taken.volumeMl, syringe, startMl) : []).map(
    (mark) => ({ ...mark, amount: exact(dose.amount).mul(mark.error.add(1)) }),
  );
  const exactOn = marks.length ? syringeThatHits([endMl], syringe) : null;
  const draw = { dose, mix, syringe, ...taken, endMl, marks, exactOn };
  return { ...draw, warnings: warningsFor(draw) };
}

/** The dose that a volume holds; for a blend, of the whole. */
export const doseInDraw = (volumeMl, mix) => ({
  ...inLabelUnit(volumeMl.mul(mix.concentration), mix),
  part: null,
  derived: true,
});
