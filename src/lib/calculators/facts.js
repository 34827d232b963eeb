import { convert, partAmounts, wholeAmount } from '../doses/amounts';
import { exact } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { factLine, listOf } from '../words';
import { writeConcentration } from './concentration';
import { writeDraw, writeDrawInFull } from './syringes';
import { OTHER_MASS_UNIT, writeGivenDose, writeHandy } from './wording';

/* A fact is a figure for the result card: {id, figure, caption}. */

function perStep({ concentration, unit }, syringe) {
  const stepMl = syringe.scale ? exact(1).div(syringe.perMl) : syringe.markMl;
  return {
    id: 'amount-per-unit',
    figure: writeHandy(concentration.mul(stepMl), unit),
    caption: syringe.scale ? `Per ${syringe.scale} unit` : `Per ${writeDraw(stepMl, syringe)} mark`,
  };
}

export const concentrationFact = ({ concentration, unit }, write = writeDerived) => ({
  id: 'concentration',
  figure: writeConcentration(concentration, unit, write),
  caption: unit === 'mg' ? `or ${write(concentration, 'mg/mL')}` : 'Concentration',
});

function supplyFacts({ full, left, pricePerDose }, unit) {
  const { count, leftOver } = left ?? full ?? {};
  return [
    full && { id: 'doses-per-vial', figure: writeTyped(full.count, 'doses'), caption: 'Per vial' },
    left && {
      id: 'doses-left',
      figure: writeTyped(left.count, 'doses'),
      caption: 'Still in the vial',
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

/** The figures under a result, the concentration first. One that was typed is never rounded. */
export const factsOf = ({ mix, supply, isStated }, syringe) => [
  concentrationFact(mix, isStated ? writeTyped : writeDerived),
  perStep(mix, syringe),
  ...(supply ? supplyFacts(supply, mix.unit) : []),
];

/** What a dose of a blend delivers: each part, then the whole. */
export function blendLines({ dose, mix, amount }) {
  const parts = partAmounts(dose, mix.parts).map((part, index) => ({
    name: part.name,
    figure: (index === dose.part ? writeTyped : writeDerived)(part.amount, dose.unit),
  }));
  const whole =
    dose.unit === 'IU'
      ? writeDerived(wholeAmount(dose, mix.parts), 'IU')
      : writeHandy(amount, mix.unit);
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
  const used = `Using the label’s ${writeConcentration(mix.concentration, mix.unit, writeTyped)}`;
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
    writeConcentration(mix.concentration, mix.unit),
    `${syringe.name} syringe`,
    mix.deadSpaceMl?.gt(0) && `${writeTyped(mix.deadSpaceMl, 'mL')} dead space`,
  );

/** A result in one line, for where there is no room for its card. */
export function summarise({ mix, plan, combined }, syringe) {
  const volumeMl = combined?.totalMl ?? plan?.volumeMl;
  if (!volumeMl) return mix ? writeConcentration(mix.concentration, mix.unit) : null;
  const { length } = combined?.allWarnings ?? plan.warnings;
  return factLine(
    plan?.dose.derived && writeGivenDose(plan.dose),
    writeDrawInFull(volumeMl, syringe),
    length && (length === 1 ? '1 warning' : `${length} warnings`),
  );
}
