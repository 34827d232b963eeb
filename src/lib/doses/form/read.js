import { isVolume, readDose } from '../../draw/dose-entry';
import { FIELDS } from '../../numbers/fields';
import { readNumber } from '../../numbers/read';
import { dayOf, instantOf, isDay, isTime, timeOf } from '../../time/days';
import { locateDose, reviewInjection, syringeFor } from '../review';
import { DEFAULT_VIAL } from './values';

/** The instant in a form, or null while it is left at "now". An untouched edit keeps its seconds. */
export function takenAtOf(when, edited) {
  if (!when || !isDay(when.day) || !isTime(when.time)) return null;
  const kept = edited && dayOf(edited.takenAt) === when.day && timeOf(edited.takenAt) === when.time;
  return kept ? edited.takenAt : instantOf(when.day, when.time);
}

const holdsAt = ({ at, within }, takenAt) => at === undefined || Math.abs(takenAt - at) <= within;

/** One dose's values as a draft, less its amount. */
const sourceFields = (values, takenAt) => ({
  id: values.id ?? undefined,
  isEdit: Boolean(values.id),
  peptideId: values.peptideId,
  protocolId: values.protocolId,
  reminderId: values.reminder && holdsAt(values.reminder, takenAt) ? values.reminder.id : undefined,
  vialId: values.vialId === DEFAULT_VIAL ? undefined : values.vialId,
  secondVialId: values.secondVialId,
  iuPerMg: readNumber(values.iuPerMg, FIELDS.iuPerMg).value,
  figures: values.figures,
  unit: 'mg',
  part: values.part,
});

const isInUnits = ({ dose }) => isVolume(readNumber(dose, FIELDS.doseOrDraw).unit);

/**
 * The vials that units or mL are read through. The default vial follows the amount, and the amount
 * follows the vial, so it is looked for once without the amount and then again with it.
 */
function locateVolumes(state, { entries, drafts, syringeId, at }, now) {
  const locate = (draft) => locateDose(state, { ...draft, takenAt: at }, now);
  const first = drafts.map(locate);
  const syringe = syringeFor(state, first, syringeId);
  return drafts.map((draft, index) => {
    const { dose: entry, part } = entries[index];
    return locate({ ...draft, ...readDose(entry, { mix: first[index].mix, syringe, part }).dose });
  });
}

/**
 * What a form's raw values stand for: the `injection` to save, and its `review`. For each dose of
 * the form, `reviewed` has its review (none until it has a peptide), and `sources` the mix and
 * syringe that its field is read with.
 */
export function readForm(state, values, edited, now) {
  const { siteId, syringeId } = values;
  const takenAt = takenAtOf(values.when, edited);
  const entries = values.doses.filter(({ peptideId }) => state.peptides.get(peptideId));
  const drafts = entries.map((entry) => sourceFields(entry, takenAt));
  const located = entries.some(isInUnits)
    ? locateVolumes(state, { entries, drafts, syringeId, at: takenAt ?? now }, now)
    : [];
  const syringe = syringeFor(state, located, syringeId);

  const doses = entries.map((entry, index) => {
    const { mix, vial } = located[index] ?? {};
    const { dose, unit } = readDose(entry.dose, { mix, syringe, part: entry.part });
    if (!isVolume(unit)) return { ...drafts[index], unit, ...dose };
    // Units were read through this vial, so the save may not move on to another unasked.
    return { ...drafts[index], unit: mix.unit, ...dose, ...(vial && { vialId: vial.id }) };
  });

  const injection = { doses, siteId, takenAt, note: values.note.trim(), syringeId };
  const review = reviewInjection(state, injection, now);
  const reviewed = values.doses.map((entry) => review.doses[entries.indexOf(entry)]);
  const sources = reviewed.map((dose) => ({ mix: dose?.mix ?? null, syringe: review.syringe }));
  return { injection, review, reviewed, sources };
}
