import { writeTyped } from '../numbers/write';
import { factLine, listOf } from '../words';
import { writeStrength } from '../draw/concentration';
import { writeDrawInFull } from '../draw/syringes';
import { countWarnings, writeDeadSpace, writeGivenDose } from '../draw/wording';

/** Says that a label's figure is in use, and what the formula would have given. */
export function describeLabelInUse({ mix, byFormula }) {
  const used = `Using the label’s ${writeStrength(mix)}`;
  return byFormula && !byFormula.equals(mix.concentration)
    ? `${used}, not amount ÷ diluent (${writeStrength({ ...mix, concentration: byFormula, isStated: false })}).`
    : `${used}.`;
}

/** "the diluent and dose", but "dose 1 and dose 2". */
function inSentence(labels) {
  const names = labels.map((label) =>
    label.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase()),
  );
  return `${/\d/.test(names[0]) ? '' : 'the '}${listOf(names)}`;
}

/** Why there is no result yet. */
export function describeWait({ missing, wrong }) {
  if (wrong.length) return `Check ${inSentence(wrong)} to see the result.`;
  return missing.length ? `Enter ${inSentence(missing)}.` : null;
}

/** What "Save to vial" is about to save, in one line. */
export const describeMix = (mix, syringe) =>
  factLine(
    mix.total &&
      (mix.diluentMl
        ? `${writeTyped(mix.total, mix.unit)} in ${writeTyped(mix.diluentMl, 'mL')}`
        : `A ${writeTyped(mix.total, mix.unit)} vial`),
    writeStrength(mix),
    `${syringe.name} syringe`,
    writeDeadSpace(mix.deadSpaceMl),
  );

/** A result in one line, for where there is no room for its card. */
export function summarise({ mix, plan, combined, added, doubt }, syringe) {
  if (doubt) return doubt.title;
  const volumeMl = combined?.totalMl ?? plan?.volumeMl;
  const topUp = added && `Add ${added}`;
  if (!volumeMl) return mix ? factLine(topUp, writeStrength(mix)) : null;
  return factLine(
    topUp,
    plan?.dose.derived && writeGivenDose(plan.dose),
    writeDrawInFull(volumeMl, syringe),
    countWarnings(combined?.allWarnings ?? plan.warnings),
  );
}
