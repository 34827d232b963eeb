import { lastDose } from '../history/last-dose';
import { nextDose } from './agenda';
import { activeProtocols } from './protocols';

/** The user's own dose of a peptide, as {amount, unit, part}, or null. Never a suggestion. */
export function usualDose(state, peptideId) {
  if (!peptideId) return null;
  const dose =
    nextDose(state, activeProtocols(state, peptideId))?.dose ?? lastDose(state, peptideId);
  return dose && { amount: dose.amount, unit: dose.unit, part: dose.part };
}
