import { convert, partAmounts, stockUnit, wholeAmount } from '../doses/amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { factLine, listOf } from '../words';
import { writeConcentration, writerFor, writeStrength } from './concentration';
import { writeDraw, writeDrawInFull } from './syringes';
import {
  countWarnings,
  OTHER_MASS_UNIT,
  writeDeadSpace,
  writeGivenDose,
  writeHandy,
} from './wording';

/* A fact is a figure for the result card: {id, figure, caption}. */

function perStep({ concentration, unit }, syringe) {
  const stepMl = syringe.scale ? exact(1).div(syringe.perMl) : syringe.markMl;
  return {
    id: 'amount-per-unit',
    figure: writeHandy(concentration.mul(stepMl), unit),
    caption: syringe.scale ? `Per ${syringe.scale} unit` : `Per ${writeDraw(stepMl, syringe)} mark`,
  };
}

export const concentrationFact = (mix) => ({
  id: 'concentration',
  figure: writeStrength(mix),
  caption: mix.unit === 'mg' ? `or ${writerFor(mix)(mix.concentration, 'mg/mL')}` : 'Concentration',
});

function supplyFacts({ full, left, pricePerDose }, { unit, deadSpaceMl }) {
  // Its field is folded away, so the count has to say that dead space lowered it.
  const loss = deadSpaceMl?.gt(0) ? ', after dead space' : '';
  const { count, leftOver } = left ?? full ?? {};
  return [
    full && {
      id: 'doses-per-vial',
      figure: writeTyped(full.count, 'doses'),
      caption: `Per vial${loss}`,
    },
    left && {
      id: 'doses-left',
      figure: writeTyped(left.count, 'doses'),
      caption: `Still in the vial${full ? '' : loss}`,
    },
    count?.gt(0) &&
      leftOver.gt(0) && {
        id: 'left-over',
        figure: writeHandy(leftOver, unit),
        caption: 'Left over',
      },
    pricePerDose && {
      id: 'cost-per-dose',
      figure: writeDerived(pricePerDose),
      caption: 'Cost per dose',
    },
  ].filter(Boolean);
}

/** The figures under a result, the concentration first. */
export const factsOf = ({ mix, supply }, syringe) => [
  concentrationFact(mix),
  perStep(mix, syringe),
  ...(supply ? supplyFacts(supply, mix) : []),
];

/** What a dose of a blend delivers: each part, then the whole. */
export function blendLines({ dose, mix }) {
  const parts = partAmounts(dose, mix.parts).map((part, index) => ({
    name: part.name,
    figure: (index === dose.part ? writeTyped : writeDerived)(part.amount, dose.unit),
  }));
  const write = dose.derived || dose.part != null ? writeDerived : writeTyped;
  const unit = stockUnit(dose.unit);
  const whole = writeHandy(convert(wholeAmount(dose, mix.parts), dose.unit, unit), unit, write);
  return [...parts, { name: 'In all', figure: whole }];
}

/** "250 mcg = 0.25 mg", for a good reading of a mass or of a mass per mL. */
export function inBothUnits({ value, unit }) {
  const [amountUnit] = unit.split('/');
  const other = OTHER_MASS_UNIT[amountUnit];
  if (!value || !other) return null;
  const restated = writeTyped(convert(value, amountUnit, other), unit.replace(amountUnit, other));
  return `${writeTyped(value, unit)} = ${restated}`;
}

/** Says that a label's figure is in use, and what the formula would have given. */
export function describeLabel({ mix, byFormula }) {
  const used = `Using the label’s ${writeStrength(mix)}`;
  return byFormula && !byFormula.equals(mix.concentration)
    ? `${used}, not amount ÷ diluent (${writeConcentration(byFormula, mix.unit)}).`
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
export const describeMix = ({ mix, diluentMl }, syringe) =>
  factLine(
    mix.total &&
      diluentMl &&
      `${writeTyped(mix.total, mix.unit)} in ${writeTyped(diluentMl, 'mL')}`,
    writeStrength(mix),
    `${syringe.name} syringe`,
    writeDeadSpace(mix.deadSpaceMl),
  );

/** A result in one line, for where there is no room for its card. */
export function summarise({ mix, plan, combined, added }, syringe) {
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
