import { convert } from '../draw/amounts';
import { exact } from '../numbers/exact';
import { addDays, DAY, dayOf } from '../time/days';
import { byDueTime, GRACE } from './agenda';
import { longestGap, shortestGap, usualGap } from './gaps';
import { currentPhase, doseFor, phaseOf } from './protocols';

/* Which reminder a dose completes. */

// Reminders further apart than this many of their longest gaps have a pause or a break between them.
const BREAK = 2;
const LONGEST_REACH_DAYS = 400;

/** How far from an earlier reminder to the next a dose still belongs to the earlier, by its status. */
const HELD_FOR = { pending: 3 / 4, missed: 3 / 4, skipped: 1 / 2, completed: 1 / 2 };

/** The reminder that a saved log completed, or null. */
export const completedBy = ({ reminders }, log) => reminders.latest('doseLogId', log?.id);

export const isFreeFor = (reminder, logId) =>
  reminder.status !== 'completed' || reminder.doseLogId === logId;

/** Whether a dose can be logged for it: it is stored, still open, and not far ahead. */
export const isLoggable = ({ id, status, dueAt }, now) =>
  Boolean(id) && status !== 'completed' && dueAt - now <= GRACE;

// A dose that is being edited finds its own reminder open.
const statusFor = (reminder, draft) =>
  draft.id && reminder.doseLogId === draft.id ? 'pending' : reminder.status;

const isOpenFor = (reminder, draft) => ['pending', 'missed'].includes(statusFor(reminder, draft));

function hasAmountOf(state, reminder, { amount, unit, part = null }) {
  const dose = amount && doseFor(state, reminder);
  if (!dose || dose.part !== part) return false;
  return Boolean(convert(dose.amount, dose.unit, unit)?.equals(exact(amount)));
}

/** How far from a dose its reminders can be. */
function reachOf({ protocols }, { peptideId }) {
  const phases = protocols.where('peptideId', peptideId).map(currentPhase);
  return Math.min(BREAK * Math.max(DAY, ...phases.map(longestGap)), LONGEST_REACH_DAYS * DAY);
}

/** The reminders around a dose, of its protocol or else its peptide, soonest first. */
export function remindersAround(state, draft) {
  const [day, days] = [dayOf(draft.takenAt), Math.ceil(reachOf(state, draft) / DAY)];
  return state.reminders
    .between(addDays(day, -days), addDays(day, days))
    .filter((each) => !draft.protocolId || each.protocolId === draft.protocolId)
    .filter((each) => doseFor(state, each)?.peptideId === draft.peptideId)
    .sort(byDueTime);
}

/** The `earlier` and the `later` reminder that a dose lies between. Either may be undefined. */
export function neighboursOf(state, draft, around = remindersAround(state, draft)) {
  // Being open counts for most, then being free, then having the same amount.
  const fit = (each) =>
    4 * isOpenFor(each, draft) + 2 * isFreeFor(each, draft.id) + hasAmountOf(state, each, draft);
  // Two protocols can share a time.
  const bestAt = (found) =>
    around.filter(({ dueAt }) => dueAt === found?.dueAt).sort((a, b) => fit(b) - fit(a))[0];
  return {
    earlier: bestAt(around.findLast(({ dueAt }) => dueAt <= draft.takenAt)),
    later: bestAt(around.find(({ dueAt }) => dueAt > draft.takenAt)),
  };
}

function gapAt(state, reminder, draft) {
  const protocol = state.protocols.get(reminder.protocolId);
  const own = protocol && shortestGap(phaseOf(protocol, reminder));
  const isAlone = draft.protocolId || protocol?.status !== 'active';
  return (!isAlone && usualGap(state, draft.peptideId, reminder.date)) || own || DAY;
}

function followOneAnother(state, earlier, later) {
  const gaps = [earlier, later].map((reminder) => {
    const protocol = state.protocols.get(reminder.protocolId);
    return protocol ? longestGap(phaseOf(protocol, reminder)) : DAY;
  });
  return later.dueAt - earlier.dueAt <= BREAK * Math.max(...gaps);
}

function chooseBetween(state, draft) {
  const { earlier, later } = neighboursOf(state, draft);
  const isHeld = (span) =>
    draft.takenAt - earlier.dueAt < span * HELD_FOR[statusFor(earlier, draft)];

  if (earlier && later && followOneAnother(state, earlier, later)) {
    const open = [earlier, later].filter((each) => isOpenFor(each, draft));
    const matching = open.filter((each) => hasAmountOf(state, each, draft));
    if (open.length === 2 && matching.length === 1) return matching[0];
    return isHeld(later.dueAt - earlier.dueAt) ? earlier : later;
  }
  if (earlier && isHeld(gapAt(state, earlier, draft))) return earlier;
  return later && later.dueAt - draft.takenAt <= gapAt(state, later, draft) / 2 ? later : null;
}

/** The reminder that a dose completes. Its `reminderId` is an id, null for none, or left out. */
export function reminderFor(state, draft) {
  const reminder =
    draft.reminderId === undefined
      ? chooseBetween(state, draft)
      : state.reminders.get(draft.reminderId);
  return reminder && isFreeFor(reminder, draft.id) ? reminder : null;
}
