import { strengthOf, writeStrength } from '../draw/concentration';
import { writeDose, writeNamedDose } from '../draw/describe-dose';
import { nameScale, writeDraw } from '../draw/syringes';
import { writeGivenDose } from '../draw/wording';
import { writeDerived } from '../numbers/write';
import { goAhead } from '../questions';
import { dayOf } from '../time/days';
import { writeDay } from '../time/write';
import { defaultVial } from '../vials/default-vial';
import { writeMixed } from '../vials/describe';
import { amountLeft } from '../vials/ledger';
import { writeVialName } from '../vials/names';
import { nextVial } from '../vials/next-vial';
import { factLine } from '../words';
import { sealedVialFor } from './due';
import { reviewInjection } from './review';
import { differsFromFigures, vialStartedLater } from './source';

/* The questions about which vial a reviewed dose comes from. Each is null where all is clear. */

export const NO_VIAL = 'none';
export const SEALED_VIAL = 'sealed';

export const isToday = ({ draft, now }) => dayOf(draft.takenAt) === dayOf(now);

const vialsThen = ({ state, draft, edited, now }) =>
  defaultVial(state, { ...draft, dose: draft, edited }, now);

/** The same dose on its own, reviewed as if these of its fields were different. */
const reviewedWith = ({ state, draft, now }, fields) =>
  reviewInjection(state, { doses: [{ ...draft, ...fields }], takenAt: draft.takenAt }, now)
    .doses[0];

function vialChoice(dose, vial) {
  const { plan, syringe } = reviewedWith(dose, { vialId: vial.id });
  const label = factLine(
    writeVialName(dose.state, vial, dose.now),
    vial.concentration && writeStrength(strengthOf(vial)),
    plan?.volumeMl && writeDraw(plan.volumeMl, syringe),
  );
  return { value: vial.id, label };
}

export function whichVialQuestion(dose) {
  if (!dose.mustChoose) return null;
  const { figures } = dose.draft;
  const { choices } = vialsThen(dose);
  const isOtherMix = choices.every((vial) => differsFromFigures(vial, figures));
  const cause =
    isOtherMix || figures?.sealedVialId
      ? 'The calculator’s figures are for another vial than the one in use.'
      : 'Your open vials differ in strength, so the draw does too.';
  return {
    code: 'which-vial',
    title: 'Which vial?',
    message: `${writeNamedDose(dose.draft, dose.peptide)}. ${cause}`,
    choices: [
      sealedVialFor(dose) && { value: SEALED_VIAL, label: 'Start a sealed vial' },
      ...choices.map((vial) => vialChoice(dose, vial)),
      { value: NO_VIAL, label: 'No vial' },
    ].filter(Boolean),
  };
}

export function beforeOpeningQuestion(dose) {
  const { state, draft, now } = dose;
  const vial = vialStartedLater(dose);
  if (!vial) return null;
  const day = writeDay(dayOf(draft.takenAt), now);
  const earlier = vialsThen(dose).vial;
  return {
    code: 'before-opening',
    title: 'Before this vial was started',
    message: `This dose of ${dose.peptide.name} is dated ${day}, and its vial was ${writeMixed(vial, now)}.`,
    choices: [
      earlier && { value: earlier.id, label: `Take it from ${writeVialName(state, earlier, now)}` },
      { value: NO_VIAL, label: 'Log it with no vial' },
      { value: true, label: `Use this vial, and date it ${day}` },
    ].filter(Boolean),
  };
}

const isShort = (plan) => Boolean(plan?.mix.left?.lt(plan.cost));
const runsShort = ({ plan }) => isShort(plan);

/** The vial to go on to: an open one that holds the dose, else a sealed one, else any other. */
export function vialAfter(dose) {
  const { state, draft, vial, now } = dose;
  const others = vialsThen(dose).choices.filter(
    (each) => each.id !== vial.id && amountLeft(each).gt(0),
  );
  const holding = others.find(({ id }) => !runsShort(reviewedWith(dose, { vialId: id })));
  const sealed = !holding && isToday(dose) && nextVial(state, draft.peptideId, now)?.vial;
  const next = holding ?? (sealed || others[0]);
  return next ? { vial: next, holdsDose: Boolean(holding || sealed) } : null;
}

const isAsSaved = ({ draft, edited, isSameDraw }) => isSameDraw && edited.takenAt === draft.takenAt;

function describeShortfall({ cost, mix }, { name }) {
  const [takes, left] = [cost, mix.left].map((amount) => writeDerived(amount, mix.unit));
  return `This dose of ${name} takes ${takes} and the vial has ${left} left.`;
}

/** What to do with less than a dose left in the one vial that it is drawn from. */
export function overVialQuestion(dose) {
  const { plan, edited, peptide, secondVial } = dose;
  if (secondVial || isAsSaved(dose) || !runsShort(dose)) return null;
  const next = vialAfter(dose);
  const left = writeDerived(plan.mix.left, plan.mix.unit);
  const canFinish = next && plan.mix.left.gt(0);
  return {
    code: 'over-vial',
    title: 'More than is left',
    message: describeShortfall(plan, peptide),
    choices: [
      next?.holdsDose && { value: 'next', label: 'Take it all from the next vial' },
      canFinish && { value: 'finish', label: 'Finish this vial, then the next' },
      canFinish &&
        next.holdsDose &&
        !edited &&
        isToday(dose) && { value: 'discard', label: `Discard the ${left} and use the next` },
      { value: true, label: next ? 'Log it and empty this vial' : 'Log anyway' },
    ].filter(Boolean),
  };
}

/** The same for a dose that has already moved on to its next vial, which can only be emptied. */
export function overNextQuestion(dose) {
  const plan = !isAsSaved(dose) && dose.plans.find(isShort);
  if (!plan) return null;
  return {
    code: 'over-next',
    title: 'More than is left',
    message: `${describeShortfall(plan, dose.peptide)} Logging it leaves the vial empty.`,
    choices: goAhead('Log anyway'),
  };
}

/** Where to pull to, for a dose from one vial or two. Null where a concentration is not known. */
export function describePull({ draft, peptide, plans, syringe, secondVial }) {
  const [first, second] = plans;
  const scale = `on ${nameScale(syringe)}`;
  const mark = (plan) => writeDraw(plan.endMl, syringe);
  if (!plans.every((plan) => plan?.volumeMl)) {
    return secondVial
      ? `${writeGivenDose(first.dose)} finishes the first vial, and ${writeGivenDose(second.dose)} comes from the next.`
      : null;
  }
  return secondVial
    ? `For ${writeDose(draft, peptide)}, pull to ${mark(first)} from the first vial, then to ${mark(second)} from the next, ${scale}.`
    : `For ${writeDose(draft, peptide)}, pull to ${mark(first)} ${scale}.`;
}

/** Shows the marks of a dose that has moved on to another open vial, before it is saved. */
export function otherVialQuestion(before, dose) {
  const { state, now, vial, secondVial, plan } = dose;
  const isSameMark = !secondVial && plan?.volumeMl?.equals(before.plan.volumeMl ?? 0);
  if (isSameMark) return null;
  const name = writeVialName(state, secondVial ?? vial, now);
  return {
    code: 'two-vials',
    title: secondVial ? 'One dose from two vials' : 'From the next vial',
    message: [`The next vial is ${name}.`, describePull(dose)].filter(Boolean).join(' '),
    choices: goAhead('Log the dose'),
  };
}
