import { withPhase } from '@/src/lib/protocols/phases';
import { isPlanned } from '@/src/lib/schedule/days';
import { pendingReminders } from '@/src/lib/schedule/pending';
import { activeProtocols, currentPhase } from '@/src/lib/schedule/protocols';
import { dayOf } from '@/src/lib/time/days';
import { newId } from '../ids';

/** Stores a protocol as `withPhase` planned it. `upToDate` then gives it its reminders. */
export function withPlan(state, { protocol, replaced, completed, isNewSchedule }) {
  const old = state.protocols.get(protocol.id);
  const outdated = pendingReminders(state).filter(
    (each) => isNewSchedule && each.protocolId === protocol.id && !isPlanned(protocol, each),
  );
  const add = completed.map(({ protocolId, phase, date, time, dueAt, log }) => ({
    ...{ protocolId, phase, date, time, dueAt },
    id: newId(),
    status: 'completed',
    doseLogId: log.id,
  }));
  return {
    ...state,
    protocols: state.protocols.change({ remove: old ? [old] : [], add: [protocol] }),
    reminders: state.reminders.change({ remove: [...outdated, ...replaced], add }),
    doseLogs: state.doseLogs.update(
      completed.map(({ log }) => log),
      { protocolId: protocol.id },
    ),
  };
}

/**
 * A protocol that was made today replaces an older one of its peptide that has now `ended`. It starts
 * again as if the ending had come first, so that today's dose does not come back.
 */
export function withSuccessorsJoined(initial, ended, now) {
  const isNewToday = ({ createdAt }) => dayOf(createdAt) === dayOf(now);
  if (ended.status !== 'active' || isNewToday(ended)) return initial;
  return activeProtocols(initial, ended.peptideId)
    .filter(isNewToday)
    .reduce((before, successor) => {
      const remove = pendingReminders(before).filter((each) => each.protocolId === successor.id);
      const state = { ...before, reminders: before.reminders.change({ remove }) };
      const change = { old: successor, afresh: true, idleSince: 0 };
      return withPlan(state, withPhase(state, successor, currentPhase(successor), change, now));
    }, initial);
}
