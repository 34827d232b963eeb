import { entryOf } from '../numbers/read';
import { doseOf } from '../schedule/protocols';
import { doseEntry, vialChoiceFor } from './form';
import { usualDose } from './history';

/*
 * What else changes in Log Dose when one choice does. `values` hold the new choice, `draft` is the
 * dose as it stood before it, and `given` holds any figures from a calculator.
 */

export function afterPeptideChange(state, { peptideId, part }, { draft, given, now }) {
  const vialId = vialChoiceFor(state, peptideId, given, now);
  if (!draft.peptideId)
    return { vialId, part: state.peptides.get(peptideId).parts[part] ? part : null };
  // One peptide's dose says nothing about another's.
  return { vialId, ...doseEntry(null), iuPerMg: entryOf(null), protocolId: null, reminder: null };
}

/** False for a dose that is blank, or that the form filled in from the user's records. */
function isTyped(state, { peptideId, dose, part }) {
  const known = [
    usualDose(state, peptideId),
    ...state.protocols.where('peptideId', peptideId).map(doseOf),
  ].map(doseEntry);
  const matches = (entry) =>
    entry.dose.text === dose.text && entry.dose.unit === dose.unit && entry.part === part;
  return Boolean(dose.text) && !known.some(matches);
}

/** A protocol brings its peptide and its dose, but never replaces a dose that was typed or saved. */
export function afterProtocolChange(state, values, context) {
  const protocol = state.protocols.get(values.protocolId);
  if (!protocol) return { reminder: null };
  const { id: protocolId, peptideId } = protocol;
  const isSamePeptide = peptideId === values.peptideId;
  const next = {
    ...values,
    ...(!isSamePeptide && afterPeptideChange(state, { ...values, peptideId }, context)),
    peptideId,
    protocolId,
    reminder: null,
  };
  const isSaved = isSamePeptide && context.draft.isEdit;
  return isSaved || isTyped(state, next) ? next : { ...next, ...doseEntry(doseOf(protocol)) };
}
