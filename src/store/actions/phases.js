import { isPlanned } from '@/src/lib/schedule/days';
import { pendingReminders } from '@/src/lib/schedule/pending';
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
