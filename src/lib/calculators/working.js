import { convert, crossesIu, wholeAmount } from '../draw/amounts';
import { sum } from '../numbers/exact';
import { writeDerived, writeTyped } from '../numbers/write';
import { concentrationUnit, writerFor, writeStrength } from '../draw/concentration';
import { fits, nameScale, writeDraw, writeDrawInFull } from '../draw/syringes';
import { DISCLAIMER, isAsTyped, writeGivenDose, writeHandy } from '../draw/wording';

/* The working is a list of steps, {title, text}. Mass is worked in the concentration's unit. */

const writeStock = (amount, mix, write = writeDerived) =>
  write(convert(amount, mix.unit, concentrationUnit(mix)), concentrationUnit(mix));
const writeTotal = (mix) => writeStock(mix.total, mix, writeTyped);
const writeAmount = (plan) =>
  writeStock(plan.amount, plan.mix, isAsTyped(plan) ? writeTyped : writeDerived);
const isRounded = (text) => text.startsWith('≈');
const term = (text) => (isRounded(text) ? `(${text})` : text);
const equation = (left, right) => `${left} ${isRounded(right) ? '' : '= '}${right}`;
const restate = (given, worked) => (given === worked ? given : equation(given, worked));
const step = (title, text) => ({ title, text });
const writeReading = ({ value, unit }) => writeTyped(value, unit);

export const statedConcentrationStep = (title, reading, mix) =>
  step(title, reading ? restate(writeReading(reading), writeStrength(mix)) : writeStrength(mix));

/** From a liquid's label to its concentration, and to its total where the volume is known. */
export function liquidSteps(mix) {
  const { concentration, statedPerMl, total } = mix;
  const strength = writeStrength(mix);
  const perVolume = () =>
    `${writeStock(concentration.mul(statedPerMl), mix, writeTyped)} ÷ ${writeTyped(statedPerMl, 'mL')}`;
  const timesVolume = () => `${term(strength)} × ${writeTyped(total.div(concentration), 'mL')}`;
  return [
    step('Concentration, from the label', statedPerMl ? equation(perVolume(), strength) : strength),
    total && step('In the vial', equation(timesVolume(), writeTotal(mix))),
  ].filter(Boolean);
}

/** From the readings of what is in the vial (`contents`), and its diluent or label. */
export function mixingSteps({ contents, diluent, label, mix }) {
  const total = writeTotal(mix);
  return [
    step('In the vial', restate(contents.map(writeReading).join(' + '), total)),
    label
      ? statedConcentrationStep('Concentration, from the label', label, mix)
      : step(
          'Concentration',
          equation(`${term(total)} ÷ ${writeReading(diluent)}`, writeStrength(mix)),
        ),
  ];
}

function doseSteps(plan) {
  const { dose, mix } = plan;
  const steps = [];
  let given = writeGivenDose(dose);
  if (dose.part != null) {
    const part = mix.parts[dose.part];
    const share = `${writeTyped(sum(mix.parts.map((each) => each.amount)), 'mg')} ÷ ${writeTyped(part.amount, 'mg')}`;
    const whole = writeDerived(wholeAmount(dose, mix.parts), dose.unit);
    steps.push(
      step(`Whole blend for this much ${part.name}`, equation(`${given} × ${share}`, whole)),
    );
    given = whole;
  }
  if (crossesIu(dose.unit, mix.unit)) {
    given = `${given} at ${writeTyped(mix.iuPerMg)} IU per mg`;
  }
  return [...steps, step('Dose', restate(given, writeAmount(plan)))];
}

function describeMark({ dose, endMl, marks, syringe }) {
  const level = writeDraw(endMl, syringe, dose.derived ? writeTyped : writeDerived);
  if (!fits(endMl, syringe)) {
    return `${level} is past the last mark, ${writeDraw(syringe.capacityMl, syringe)}`;
  }
  const spacing = `with a mark every ${writeDraw(syringe.markMl, syringe)}`;
  if (!marks.length) return `${level} is exactly on a mark, ${spacing}`;
  const [below, above] = marks.map((mark) => writeDraw(mark.volumeMl, syringe));
  return `${level} is between ${below} and ${above}, ${spacing}`;
}

function volumeSteps(plan) {
  const { mix, syringe, volumeMl } = plan;
  const volume = writeDerived(volumeMl, 'mL');
  const division = `${term(writeAmount(plan))} ÷ ${term(writeStrength(mix))}`;
  const scaling = `${term(volume)} × ${syringe.perMl} units per mL`;
  return [
    ...doseSteps(plan),
    step('Volume', equation(division, volume)),
    syringe.scale && step('Syringe units', equation(scaling, writeDrawInFull(volumeMl, syringe))),
  ];
}

function readBackSteps(plan) {
  const { mix, syringe, volumeMl } = plan;
  const volume = writeTyped(volumeMl, 'mL');
  const scaling = `${writeDraw(volumeMl, syringe, writeTyped)} ÷ ${syringe.perMl} units per mL`;
  return [
    syringe.scale && step(`Volume, on ${nameScale(syringe)}`, equation(scaling, volume)),
    step('Dose', equation(`${term(volume)} × ${term(writeStrength(mix))}`, writeAmount(plan))),
  ];
}

function supplySteps(plan, { full, left, price, pricePerDose }) {
  const { mix, amount, cost } = plan;
  const each = cost.gt(amount) ? writeStock(cost, mix) : writeAmount(plan);
  const division = (available, { count, leftOver }) =>
    `${term(available)} ÷ ${term(each)} = ${writeTyped(count, 'doses')}` +
    (leftOver.gt(0) ? `, with ${writeHandy(leftOver, mix.unit)} left over` : '');
  const withDeadSpace = () =>
    `${term(writeAmount(plan))} + ${writeTyped(mix.deadSpaceMl, 'mL')} × ${term(writeStrength(mix))}`;
  const sharedPrice = () => `${writeTyped(price)} ÷ ${writeTyped(full.count, 'doses')}`;
  return [
    cost.gt(amount) && step('Each draw, with dead space', equation(withDeadSpace(), each)),
    full && step('Doses per vial', division(writeTotal(mix), full)),
    left && step('Doses left', division(writeStock(mix.left, mix), left)),
    pricePerDose && step('Cost per dose', equation(sharedPrice(), writeDerived(pricePerDose))),
  ];
}

export const drawSteps = (plan, supply) =>
  [
    ...(plan.dose.derived ? readBackSteps(plan) : volumeSteps(plan)),
    step('Mark', describeMark(plan)),
    ...supplySteps(plan, supply),
  ].filter(Boolean);

export const combinedSteps = ({ pulls }) =>
  pulls.flatMap((pull, index) =>
    [...volumeSteps(pull), step('Pull to', describeMark(pull))]
      .filter(Boolean)
      .map(({ title, text }) => step(`Draw ${index + 1}: ${title}`, text)),
  );

export function topUpSteps({ before, addedMl, added, mix }) {
  const left = term(writeStock(before.left, mix, writerFor(before)));
  const volumeMl = before.left.div(before.concentration);
  const [was, now] = [volumeMl, volumeMl.add(addedMl)].map((ml) => writeDerived(ml, 'mL'));
  return [
    step(
      'Liquid left',
      equation(`${left} ÷ ${term(writeStrength({ ...before, statedUnit: mix.statedUnit }))}`, was),
    ),
    step('After the top-up', equation(`${term(was)} + ${term(added)}`, now)),
    step('New concentration', equation(`${left} ÷ ${term(now)}`, writeStrength(mix))),
  ];
}

/** The working as text to paste. Its warnings go with it, so the figures never travel alone. */
export const workingAsText = (steps, warnings) =>
  [
    ...steps.map(({ title, text }, index) => `${index + 1}. ${title}: ${text}`),
    ...warnings.map(({ message }) => `Warning: ${message}`),
    DISCLAIMER,
  ].join('\n');
