import { writeConcentration } from '../draw/concentration';
import { planDraw } from '../draw/plan';
import { describeChangeSince } from '../draw/units-change';
import { syringeById } from '../draw/syringes';
import { exact } from '../numbers/exact';
import { writeDerived } from '../numbers/write';
import { goAhead } from '../questions';
import { completedBy, reminderFor } from '../schedule/matching';
import { hadOtherDose } from '../schedule/protocols';
import { recentUseOf, siteById } from '../sites/rotation';
import { DAY, dayOf, HOUR } from '../time/days';
import { writeMoment } from '../time/write';
import { writeExpiry, writeMixed } from '../vials/describe';
import { countsAgainst } from '../vials/ledger';
import { isExpired, openVials, vialsInUse } from '../vials/stock';
import { writeDose } from '../draw/describe-dose';
import { lastDose, lastDraw } from '../history/last-dose';
import { differsFromCalculated, sourceOf } from './source';

const EARLY_REACH = 3 * DAY;

function whyNoVial(open, takenAt) {
  const inUse = open.filter(({ state }) => state === 'in_use');
  if (!inUse.length) return 'No sealed vial has been started';
  const areExpired = inUse.every((vial) => isExpired(vial, takenAt));
  return areExpired ? 'The vial in use has expired and is not chosen' : 'No vial is chosen';
}

// Each check answers with a message, or with nothing where all is well.
const WARNINGS = {
  'not-deducted': ({ draft, vial, plan }) =>
    vial &&
    draft.amount &&
    !plan &&
    `This dose is not deducted: it is in ${draft.unit} and the vial is in ${vial.unit}. Enter the IU per mg from the label to deduct it.`,

  'no-vial': ({ state, draft, vial, edited }) => {
    if (vial || edited || draft.vialUndecided) return null;
    const open = openVials(state).filter(({ peptideId }) => peptideId === draft.peptideId);
    return open.length > 0 && `${whyNoVial(open, draft.takenAt)}, so nothing comes off your stock.`;
  },

  'other-mix': ({ draft, vial }) =>
    differsFromCalculated(vial, draft) &&
    `The calculator used ${writeConcentration(draft.concentration, draft.mixUnit)}. This draw is for the vial, at ${writeConcentration(vial.concentration, vial.unit)}.`,

  expired: ({ draft, vial, now }) =>
    vial && isExpired(vial, draft.takenAt) && `This vial ${writeExpiry(vial, now)}.`,

  discarded: ({ vial, edited }) =>
    vial?.state === 'discarded' && edited?.vialId !== vial.id && 'This vial was discarded.',

  'before-mixing': ({ draft, vial, now }) =>
    vial?.reconstitutedAt > dayOf(draft.takenAt) &&
    `This vial was ${writeMixed(vial, now)}, after this dose. Check the vial and the date.`,

  'before-correction': ({ draft, vial }) =>
    vial &&
    !countsAgainst(vial, draft) &&
    'You corrected this vial’s amount after this time, so what is left stays as you set it.',

  'units-changed': ({ state, draft, edited, mix, syringe, plan }) => {
    const last = !edited && plan && lastDraw(state, draft.peptideId);
    return describeChangeSince(last, { dose: draft, mix, parts: mix.parts, syringe });
  },

  'dose-changed': ({ state, draft }) =>
    !draft.amount &&
    hadOtherDose(state.protocols.get(draft.protocolId), draft.takenAt) &&
    'This protocol’s dose was changed after this time. Enter the dose that you took.',

  // A weekly dose taken a day early leaves its reminder open, which invites a second.
  'recent-extra': ({ state, draft, edited, peptide, now }) => {
    const protocol = !edited && state.protocols.get(reminderFor(state, draft)?.protocolId);
    const last = protocol && lastDose(state, draft.peptideId);
    if (!last || last.takenAt < protocol.createdAt) return null;
    const gap = draft.takenAt - last.takenAt;
    if (gap < HOUR || gap > EARLY_REACH || completedBy(state, last)) return null;
    return `You logged ${writeDose(last, peptide)} ${writeMoment(last.takenAt, now)}, as an extra dose. If it was this one, open it in History and choose the reminder it completes.`;
  },

  'same-site': ({ state, draft, now }) => {
    const use = recentUseOf(state, draft);
    return (
      use &&
      `${siteById(draft.siteId).label} was used ${writeMoment(use.takenAt, now)}, within 72 hours of this dose. Rotation gives a site time to rest.`
    );
  },
};

const QUESTIONS = {
  'over-vial': ({ state, draft, vial, edited, mix, plan }) => {
    if (!vial || !plan || plan.cost.lte(mix.left) || !countsAgainst(vial, draft)) return null;
    const settled = edited?.vialId === vial.id && plan.cost.equals(exact(edited.deducted ?? 0));
    const [cost, left] = [plan.cost, mix.left].map((amount) => writeDerived(amount, vial.unit));
    const hasOther = vialsInUse(state, vial.peptideId).some(({ id }) => id !== vial.id);
    const hint = hasOther
      ? ' If you drew it from your other vial, cancel and choose that one.'
      : '';
    return (
      !settled && {
        title: 'More than is left',
        message: `This dose takes ${cost} and the vial has ${left} left. Logging it leaves the vial empty.${hint}`,
      }
    );
  },

  repeat: ({ state, draft, edited, peptide, now }) => {
    if (edited?.takenAt === draft.takenAt && edited.peptideId === draft.peptideId) return null;
    const other = state.doseLogs
      .between(draft.takenAt - HOUR + 1, draft.takenAt + HOUR - 1)
      .findLast((log) => log.peptideId === draft.peptideId && log.id !== draft.id);
    return (
      other && {
        title: 'A second dose within an hour',
        message: `You logged ${peptide.name}, ${writeDose(other, peptide)}, ${writeMoment(other.takenAt, now)}. Log this one as well?`,
      }
    );
  },
};

const findings = (checks, context) =>
  Object.entries(checks).flatMap(([code, check]) => {
    const found = check(context);
    if (!found) return [];
    return typeof found === 'string' ? { code, message: found } : { code, ...found };
  });

/**
 * What saving a dose would do: its `plan` (null while it has no amount, or cannot meet its vial's
 * unit), `warnings` that never block, and `questions` that the user must answer first.
 * A draft has a log's fields, and `isEdit` if it replaces the saved log with its id.
 */
export function reviewDose(state, draft, now) {
  const peptide = state.peptides.get(draft.peptideId);
  const vial = state.vials.get(draft.vialId);
  const edited = draft.isEdit ? state.doseLogs.get(draft.id) : null;
  const mix = sourceOf({ draft, edited, vial, peptide });
  const syringe = syringeById(draft.syringeId ?? vial?.syringeId ?? state.settings.syringeId);
  const plan = draft.amount ? planDraw({ dose: draft, mix, syringe }) : null;

  const context = { state, draft, now, peptide, vial, edited, mix, syringe, plan };
  return {
    ...context,
    warnings: [...(plan?.warnings ?? []), ...findings(WARNINGS, context)],
    questions: findings(QUESTIONS, context).map((question) => ({
      ...question,
      choices: goAhead('Log anyway'),
    })),
  };
}
