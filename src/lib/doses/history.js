export const lastDose = (state, peptideId) => state.doseLogs.latest('peptideId', peptideId);

/** The user's own dose of a peptide, as {amount, unit, part}, or null. Never a suggestion. */
export function usualDose(state, peptideId) {
  const last = lastDose(state, peptideId);
  return last && { amount: last.amount, unit: last.unit, part: last.part };
}
