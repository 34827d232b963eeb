import { strengthOf, writeStrength } from '../draw/concentration';
import { describeChangeSince } from '../draw/units-change';
import { lastDraw } from '../history/last-dose';
import { exact } from '../numbers/exact';
import { dayOf, MINUTE } from '../time/days';
import { writeExpiry, writeMixed } from '../vials/describe';
import { isExpired, openVials } from '../vials/stock';
import { differsFromFigures, vialStartedLater } from './source';

function whyNoVial({ state, draft, now }) {
  const open = openVials(state).filter(({ peptideId }) => peptideId === draft.peptideId);
  const inUse = open.filter((vial) => vial.state === 'in_use');
  if (!open.length) return null;
  if (draft.vialId === null) return 'No vial is chosen';
  if (dayOf(draft.takenAt) < dayOf(now)) return 'No vial was in use then';
  const hasSealed = open.some((vial) => vial.state === 'on_hand' && !isExpired(vial, now));
  // Saving offers to start a sealed vial, so there is nothing to warn of.
  if (hasSealed) return null;
  return inUse.length ? 'The vial in use has expired' : 'Your sealed vials have expired';
}

const writeFigures = ({ concentration, mixUnit, statedUnit }) =>
  writeStrength({ concentration: exact(concentration), unit: mixUnit, statedUnit });

// Each check answers with a message, or with nothing where all is well.
const CHECKS = {
  'not-deducted': ({ draft, vial, plans }) =>
    vial &&
    plans.includes(null) &&
    `This dose is not deducted: it is in ${draft.unit} and the vial is in ${vial.unit}. Enter the IU per mg from the label to deduct it.`,

  'no-vial': (dose) => {
    const cause = !dose.vial && !dose.edited && !dose.mustChoose && whyNoVial(dose);
    return cause && `${cause}, so nothing comes off your stock.`;
  },

  'other-mix': ({ draft: { figures }, vial }) =>
    differsFromFigures(vial, { ...figures, total: null }) &&
    `The calculator used ${writeFigures(figures)}. This draw is for the vial, at ${writeStrength(strengthOf(vial))}.`,

  expired: ({ draft, vial, now }) =>
    vial && isExpired(vial, draft.takenAt) && `This vial ${writeExpiry(vial, now)}.`,

  discarded: ({ draft, vial, edited, now }) =>
    vial?.state === 'discarded' &&
    edited?.vialId !== vial.id &&
    dayOf(draft.takenAt) === dayOf(now) &&
    'This vial was discarded.',

  'before-mixing': (dose) => {
    const vial = vialStartedLater(dose);
    return vial && `This vial was ${writeMixed(vial, dose.now)}, after this dose.`;
  },

  'before-correction': ({ mix, isSameDraw }) =>
    mix.isCovered &&
    !isSameDraw &&
    'You corrected this vial’s amount after this time, so what is left stays as you set it.',

  'units-changed': ({ state, draft, edited, mix, syringe, plan, secondVial }) => {
    const last = !edited && !secondVial && plan && lastDraw(state, draft.peptideId);
    // A dose from before that draw has not moved anyone's mark.
    if (!last || last.takenAt >= draft.takenAt + MINUTE) return null;
    return describeChangeSince(last, { dose: draft, mix, parts: mix.parts, syringe });
  },
};

/** The warnings about one reviewed dose. Beside others in a syringe, each names its peptide. */
export const warningsAbout = (dose, isNamed) =>
  Object.entries(CHECKS).flatMap(([code, check]) => {
    const message = check(dose);
    if (!message) return [];
    return { code, message: isNamed ? `${dose.peptide.name}: ${message}` : message };
  });
