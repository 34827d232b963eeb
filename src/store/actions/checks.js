import { FUTURE_TIME } from '@/src/lib/doses/describe';
import { exact } from '@/src/lib/numbers/exact';
import { lacksPart } from '@/src/lib/peptides/blends';
import { existing, refuseIf } from '@/src/lib/refusal';
import { isFreeFor } from '@/src/lib/schedule/matching';
import { siteById } from '@/src/lib/sites/rotation';

export const checkDoseAmount = (amount) =>
  refuseIf(exact(amount).lte(0), 'The dose must be more than 0.');

/** Refuses a reminder that any dose but the one with `logId` has completed. */
export const checkReminderFree = (reminder, logId) =>
  refuseIf(!isFreeFor(reminder, logId), 'A dose is already logged for this reminder.');

export const checkDosePart = (peptide, dose) =>
  refuseIf(lacksPart(peptide, dose), 'That part is no longer in this blend.');

function checkDose(state, dose) {
  checkDosePart(existing(state.peptides.get(dose.peptideId), 'peptide'), dose);
  if (dose.isEdit) existing(state.doseLogs.get(dose.id), 'dose');
  if (dose.protocolId) existing(state.protocols.get(dose.protocolId), 'protocol');
  checkDoseAmount(dose.amount);
  const reminder = state.reminders.get(dose.reminderId);
  if (reminder) checkReminderFree(reminder, dose.id);
  for (const id of [dose.vialId, dose.secondVialId].filter(Boolean)) {
    const vial = existing(state.vials.get(id), 'vial');
    refuseIf(vial.peptideId !== dose.peptideId, 'That vial holds another peptide.');
    refuseIf(
      vial.state === 'on_hand' && !dose.isEdit,
      'That vial is still sealed. Start it first.',
    );
  }
}

export function checkInjection(state, { doses, siteId, takenAt }, now) {
  refuseIf(!doses.length, 'There is no dose to log.');
  refuseIf(takenAt > now, FUTURE_TIME, { field: 'when' });
  refuseIf(siteId != null && !siteById(siteId), 'Choose an injection site.');
  for (const dose of doses) checkDose(state, dose);
}
