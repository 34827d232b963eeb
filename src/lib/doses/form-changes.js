import { entryOf } from '../numbers/read';
import { doseOf } from '../schedule/protocols';
import { doseEntry, vialChoiceFor } from './form';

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
  const isTyped = next.dose.text && !next.dose.isFilledIn;
  return isSaved || isTyped ? next : { ...next, ...doseEntry(doseOf(protocol)) };
}
