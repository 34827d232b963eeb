import { entryOf } from '../../numbers/read';
import { doseOn } from '../../schedule/protocols';
import { dayOf } from '../../time/days';
import { DEFAULT_VIAL, doseEntry, ownDose } from './values';

/* What else changes in one dose of Log Dose when a choice does. Each gives the dose's new values. */

const isTyped = ({ dose }) => Boolean(dose.text) && !dose.isFilledIn;

/**
 * A dose that the user typed stays, since they are correcting the peptide. One that the app filled
 * in, or that was worked out for the other peptide, says nothing about this one.
 */
export function withPeptide(state, values, peptideId, now) {
  const isFirst = !values.peptideId;
  const cleared = {
    ...values,
    peptideId,
    vialId: DEFAULT_VIAL,
    secondVialId: null,
    protocolId: null,
    // A reminder whose protocol is gone may have no peptide until the user names it.
    reminder: isFirst ? values.reminder : null,
  };
  if (!isTyped(values) || values.dose.workedOutFor) {
    return { ...cleared, ...ownDose(state, peptideId, now), iuPerMg: entryOf(null), figures: null };
  }
  return {
    ...cleared,
    part: state.peptides.get(peptideId)?.parts[values.part] ? values.part : null,
    iuPerMg: values.figures ? values.iuPerMg : entryOf(null),
  };
}

/** A protocol brings its peptide and its dose, but never replaces a dose that was typed or saved. */
export function withProtocol(state, values, protocolId, at) {
  const protocol = state.protocols.get(protocolId);
  if (!protocol) return { ...values, protocolId: null, reminder: null };
  const isSame = protocol.peptideId === values.peptideId;
  const next = isSame ? values : withPeptide(state, values, protocol.peptideId, at);
  const dose = !isTyped(next) && doseEntry(doseOn(protocol, dayOf(at)));
  return { ...next, ...dose, protocolId, reminder: null };
}

/** An IU per mg belongs to one vial's label, so it does not move with the dose. */
export const withVial = (values, { vialId, secondVialId = null }) => ({
  ...values,
  vialId,
  secondVialId,
  iuPerMg: values.figures || vialId === values.vialId ? values.iuPerMg : entryOf(null),
});
