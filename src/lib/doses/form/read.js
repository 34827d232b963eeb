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
  unit: 'mcg',
  part: values.part,
});

/**
 * What a form's raw values stand for: the `injection` to save, and its `review`. For each dose of
 * the form, `reviewed` has its review (none until it has a peptide), and `sources` the mix and
 * syringe that its field is read with.
 */
export function readForm(state, values, edited, now) {
  const { siteId, syringeId } = values;
  const takenAt = takenAtOf(values.when, edited);
  const named = values.doses.filter(({ peptideId }) => state.peptides.get(peptideId));
  const drafts = named.map((dose) => sourceFields(dose, takenAt));

  // The default vial follows the amount, so units are read through the vial found without one.
  const hasVolume = named.some(({ dose }) => isVolume(readNumber(dose, FIELDS.doseOrDraw).unit));
  const located = hasVolume
    ? drafts.map((draft) => locateDose(state, { ...draft, takenAt: takenAt ?? now }, now))
    : [];
  const syringe = syringeFor(state, located, syringeId);
  const doses = drafts.map((draft, index) => {
    const { dose: entry, part } = named[index];
    const { dose, unit } = readDose(entry, { mix: located[index]?.mix, syringe, part });
    // Units were read through this vial, so the save may not move on to another unasked.
    const pinned = dose?.derived && located[index].vial && { vialId: located[index].vial.id };
    return { ...draft, ...(!isVolume(unit) && { unit }), ...dose, ...pinned };
  });

  const injection = { doses, siteId, takenAt, note: values.note.trim(), syringeId };
  const review = reviewInjection(state, injection, now);
  const reviewed = values.doses.map((dose) => review.doses[named.indexOf(dose)]);
  const sources = values.doses.map((dose, index) => ({
    mix: (located[named.indexOf(dose)] ?? reviewed[index])?.mix ?? null,
    syringe: hasVolume ? syringe : review.syringe,
  }));
  return { injection, review, reviewed, sources };
}
