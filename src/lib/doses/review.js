import { syringeById } from '../draw/syringes';
import { exact, exactOrNull } from '../numbers/exact';
import { reminderFor } from '../schedule/matching';
import { siteById, siteNote } from '../sites/rotation';
import { defaultVial } from '../vials/default-vial';
import { isExpired, isOpen } from '../vials/stock';
import { drawsFor, planDraws } from './draws';
import { differsFromFigures, sourceOf } from './source';
import { warningsAbout } from './warnings';

/*
 * An injection is {doses, siteId, takenAt, note, syringeId}; a null `takenAt` means now. Each of its
 * doses is a draft: {peptideId, amount, unit, part}, and optionally
 * - `vialId`, null for no vial. Left out, the dose takes the default one.
 * - `secondVialId`, for what the first vial cannot give, or for a stated `secondAmount`.
 * - `reminderId`, null for an extra dose. Left out, the schedule decides.
 * - `protocolId`, a typed `iuPerMg`, and the `figures` that a calculator worked with.
 * - `isEdit`, if it replaces the saved dose with its `id`.
 */

/** The vial that a calculator's figures were worked out for while it was sealed, if still usable. */
function intendedVial({ state, draft: { figures, peptideId, takenAt } }) {
  const vial = state.vials.get(figures?.sealedVialId);
  return vial?.peptideId === peptideId && isOpen(vial) && !isExpired(vial, takenAt) ? vial : null;
}

function chooseVial(context) {
  const { state, draft, edited, now } = context;
  if (draft.vialId !== undefined) return { vial: state.vials.get(draft.vialId), mustChoose: false };
  const { peptideId, takenAt, figures } = draft;
  const dose = draft.amount ? draft : undefined;
  const usual = defaultVial(state, { peptideId, dose, takenAt, edited }, now);
  const intended = intendedVial(context);
  if (intended?.state === 'on_hand') return { vial: null, mustChoose: usual.choices.length > 0 };
  const { vial, mustChoose } = usual.choices.includes(intended)
    ? { vial: intended, mustChoose: false }
    : usual;
  // A vial whose mix is not the calculator's is never assumed.
  return differsFromFigures(vial, figures)
    ? { vial: null, mustChoose: true }
    : { vial, mustChoose };
}

/** A draft with the records that it concerns, its `vial`, and the `mix` that it draws on. */
export function locateDose(state, draft, now) {
  const peptide = state.peptides.get(draft.peptideId);
  const edited = draft.isEdit ? state.doseLogs.get(draft.id) : null;
  const context = { state, now, draft, peptide, edited };
  const { vial, mustChoose } = chooseVial(context);
  return { ...context, vial, mustChoose, mix: sourceOf(context, vial) };
}

function secondSource(dose) {
  const vial = dose.state.vials.get(dose.draft.secondVialId);
  return vial && vial !== dose.vial ? { vial, mix: sourceOf(dose, vial) } : null;
}

/** The syringe of an injection's located doses, unless the user has picked one. */
export function syringeFor({ settings }, doses, pickedId) {
  const drawn = doses.find(
    ({ edited, vial }) => edited?.volumeMl && edited.vialId === (vial?.id ?? null),
  );
  if (drawn && !pickedId) return syringeById(drawn.edited.syringeId);
  const ofVial = doses.find(({ vial }) => vial?.syringeId)?.vial.syringeId;
  return syringeById(pickedId ?? ofVial ?? settings.syringeId);
}

/** Whether a draft leaves a saved dose's amount and source as they were. */
function isSameDraw({ draft, edited, vial }) {
  const isSame = (name) => (edited[name] ?? null) === (draft[name] ?? null);
  const typed = exactOrNull(draft.iuPerMg);
  return Boolean(
    edited &&
    draft.amount &&
    ['peptideId', 'unit', 'part', 'secondVialId'].every(isSame) &&
    edited.vialId === (vial?.id ?? null) &&
    exact(edited.amount).equals(exact(draft.amount)) &&
    (!typed || (edited.iuPerMg && typed.equals(exact(edited.iuPerMg)))),
  );
}

/**
 * What saving an injection would record. Each of its `doses` gains its `reminder` and the `plans`
 * of its draws; `levelsMl` are the marks to pull to. Warnings never block. A dose may still lack
 * its amount, as it does in a form.
 */
export function reviewInjection(state, injection, now) {
  const { siteId = null, syringeId } = injection;
  const takenAt = injection.takenAt ?? now;
  const located = injection.doses.map((draft) =>
    locateDose(state, { part: null, ...draft, takenAt }, now),
  );
  const syringe = syringeFor(state, located, syringeId);
  const draws = drawsFor(located.map((dose) => ({ ...dose, second: secondSource(dose) })));
  const { plans, levelsMl, warnings } = planDraws(draws.flat(), syringe);

  const waiting = [...plans];
  const claimed = new Set();
  const doses = located.map((dose, index) => {
    const own = waiting.splice(0, draws[index].length);
    const due = reminderFor(state, dose.draft);
    const reminder = claimed.has(due?.id) ? null : due;
    claimed.add(due?.id);
    return {
      ...dose,
      syringe,
      reminder,
      plans: own,
      plan: own[0] ?? null,
      secondVial: state.vials.get(draws[index][1]?.vialId),
      isSameDraw: isSameDraw(dose),
    };
  });
  const ownIds = [...injection.doses.map(({ id }) => id), ...(injection.removedIds ?? [])];
  return {
    state,
    injection,
    takenAt,
    ownIds,
    doses,
    syringe,
    plans: levelsMl.length ? plans : [],
    levelsMl,
    warnings: [...warnings, ...doses.flatMap((dose) => warningsAbout(dose, doses.length > 1))],
    site: siteById(siteId) ?? null,
    siteNote: siteNote(state, { siteId, takenAt, ownIds }, now),
  };
}
