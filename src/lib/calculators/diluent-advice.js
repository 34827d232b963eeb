import { writeDerived, writeTyped } from '../numbers/write';
import { LEAST_DRAW_ML } from './diluent';
import { fits, nameScale, writeDraw } from './syringes';
import { writeGivenDose, writePercent } from './wording';

const writeMl = (volumeMl) => writeTyped(volumeMl, 'mL');

function adviseOnMarks({ suggested: { verdict, options }, capacityMl }, syringe) {
  const [closest] = options;
  const none = `No volume up to ${writeMl(capacityMl)}`;
  if (verdict === 'exact') {
    return {
      summary: `Each lands exactly on a mark of ${nameScale(syringe)}. Tap one to use it.`,
      options,
    };
  }
  const caution =
    verdict === 'off-mark'
      ? `${none} lands exactly on a mark. The closest is ${writePercent(closest.off)} off.`
      : `${none} gives draws from ${writeMl(LEAST_DRAW_ML)} to what this syringe holds. Check the dose and its unit.`;
  return { summary: `The closest, on ${nameScale(syringe)}:`, cautions: [caution], options };
}

function adviseOnDraw(
  { solved: { diluentMl, usable, overCapacity }, capacityMl, drawMl },
  syringe,
) {
  const needed = writeDerived(diluentMl, 'mL');
  const isExact = usable?.diluentMl.equals(diluentMl);
  return {
    summary: `For ${writeDraw(drawMl, syringe)} on ${nameScale(syringe)}:`,
    cautions: [
      overCapacity && `${needed} is more than a ${writeMl(capacityMl)} vial holds.`,
      !fits(drawMl, syringe) &&
        `This syringe holds only ${writeDraw(syringe.capacityMl, syringe)}.`,
      !isExact && `It takes ${needed}, which cannot be measured exactly.`,
    ],
    options: usable ? [usable] : [],
  };
}

/** The diluent finder's answer in words: a `summary`, any `cautions`, and `options` to take. */
export function describeDiluents(answer, syringe) {
  const advise = answer.suggested ? adviseOnMarks : adviseOnDraw;
  const { summary, cautions = [], options } = advise(answer, syringe);
  return {
    summary,
    cautions: cautions.filter(Boolean),
    options: options.map(({ diluentMl, drawsMl }) => ({
      diluentMl,
      title: writeMl(diluentMl),
      detail: drawsMl
        .map(
          (drawMl, index) =>
            `${writeGivenDose(answer.doses[index])} is ${writeDraw(drawMl, syringe)}`,
        )
        .join('\n'),
    })),
  };
}
