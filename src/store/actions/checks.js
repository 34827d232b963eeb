import { exact } from '@/src/lib/numbers/exact';
import { lacksPart } from '@/src/lib/peptides/catalogue';
import { refuseIf } from '@/src/lib/refusal';
import { isFreeFor } from '@/src/lib/schedule/matching';

export const checkDoseAmount = (amount) =>
  refuseIf(exact(amount).lte(0), 'The dose must be more than 0.');

/** Refuses a reminder that any dose but the one with `logId` has completed. */
export const checkReminderFree = (reminder, logId) =>
  refuseIf(!isFreeFor(reminder, logId), 'A dose is already logged for this reminder.');

export const checkDosePart = (peptide, dose) =>
  refuseIf(lacksPart(peptide, dose), 'That part is no longer in this blend.');
