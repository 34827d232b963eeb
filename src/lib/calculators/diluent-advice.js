import { writeDerived, writeTyped } from '../numbers/write';
import { factLine, listOf } from '../words';
import { LEAST_DRAW_ML } from './diluent';
import { fits, nameScale, writeDraw } from '../draw/syringes';
import { countWarnings, writeGivenDose, writePercent } from '../draw/wording';

const writeMl = (volumeMl) => writeTyped(volumeMl, 'mL');

const describeOverVial = (dose) =>
  `${writeGivenDose(dose)} takes more than the whole vial. Check the dose and its unit.`;

function adviseOnMarks({ suggested: { verdict, options }, capacityMl }, syringe) {
  const [closest] = options;
  const none = `No volume up to ${writeMl(capacityMl)}`;
  if (verdict === 'exact') {
    return {
      summary: `On ${nameScale(syringe)}, each lands exactly on a mark. Tap one to use it.`,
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
    summary: `For ${writeDraw(drawMl, syringe, writeTyped)} on ${nameScale(syringe)}:`,
    cautions: [
      overCapacity && `${needed} is more than a ${writeMl(capacityMl)} vial holds.`,
      !fits(drawMl, syringe) &&
        `This syringe holds only ${writeDraw(syringe.capacityMl, syringe)}.`,
      !isExact && `It takes ${needed}, which cannot be measured exactly.`,
    ],
    options: usable ? [usable] : [],
  };
}

/** The finder's answer in words: a `summary`, `cautions`, `options` to take, and a one-line `echo`. */
export function describeDiluents(answer, syringe) {
  const advise = answer.suggested ? adviseOnMarks : adviseOnDraw;
  const { summary, options, ...advice } = advise(answer, syringe);
  const overVial = new Set(answer.overVial.map(describeOverVial));
  const cautions = [...overVial, ...(advice.cautions ?? [])].filter(Boolean);
  const volumes = options.map(({ diluentMl }) => writeMl(diluentMl));
  return {
    summary,
    cautions,
    echo: factLine(volumes.length && `Diluent: ${listOf(volumes, 'or')}`, countWarnings(cautions)),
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
