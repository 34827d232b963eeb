import { ZERO } from '../numbers/exact';
import { writeDerived } from '../numbers/write';
import { fits, SYRINGES, writeDraw } from './syringes';
import { writeError } from './wording';

const isOnMark = (volumeMl, syringe) => volumeMl.div(syringe.markMl).d === 1n;

/**
 * The two marks around a draw, each with its `error` as a share of the draw; none when it is on a
 * mark or past the last. `startMl` is what the syringe already holds from other vials.
 */
export function marksAround(volumeMl, syringe, startMl = ZERO) {
  const endMl = startMl.add(volumeMl);
  if (!fits(endMl, syringe) || isOnMark(endMl, syringe)) return [];
  const below = endMl.div(syringe.markMl).floor().mul(syringe.markMl);
  return [below, below.add(syringe.markMl)].map((markMl) => {
    const drawnMl = markMl.gt(startMl) ? markMl.sub(startMl) : ZERO;
    return { volumeMl: markMl, error: drawnMl.div(volumeMl).sub(1) };
  });
}

/** On a tie the lower mark is named, as it errs towards less. */
export const nearestOf = ([below, above]) =>
  below && (above.error.abs().lt(below.error.abs()) ? above : below);

/** A syringe with a mark at every one of these volumes, on the same scale if possible. */
export function syringeThatHits(volumesMl, current) {
  const hits = SYRINGES.filter((syringe) =>
    volumesMl.every((volumeMl) => fits(volumeMl, syringe) && isOnMark(volumeMl, syringe)),
  );
  return hits.find((syringe) => syringe.scale === current.scale) ?? hits[0] ?? null;
}

/** For a plan between two marks: the dose at each, and a syringe on which the draw is exact. */
export function describeMarks({ marks, dose, syringe, exactOn }) {
  const [below, above] = marks.map(
    ({ volumeMl, amount, error }) =>
      `${writeDraw(volumeMl, syringe)} (${writeDerived(amount, dose.unit)}, ${writeError(error)})`,
  );
  const exact = exactOn ? ` Exact on the ${exactOn.name} syringe.` : '';
  return `Between ${below} and ${above}.${exact}`;
}
