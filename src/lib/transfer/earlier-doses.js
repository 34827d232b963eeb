import { pastDoses } from '../schedule/past';
import { DAY, dayOf } from '../time/days';

const isOfProtocol = (log, slot) => !log.protocolId || log.protocolId === slot.protocolId;

/** The slot that a logged dose stands for: a free one on its day, or else the nearest if that is free. */
function slotOf(log, nearby, taken) {
  const distance = ({ dueAt }) => Math.abs(dueAt - log.takenAt);
  const slots = nearby
    .filter((slot) => isOfProtocol(log, slot))
    .sort((a, b) => distance(a) - distance(b));
  const sameDay = slots.find((slot) => slot.date === dayOf(log.takenAt) && !taken.has(slot));
  return sameDay ?? slots.find((slot) => distance(slot) <= slot.reach);
}

/** A protocol's past doses. Each has the `reach` within which a dose is nearer to it than to the next. */
function slotsOf(state, protocol, now) {
  const slots = pastDoses(state, protocol, now);
  return slots.map((slot, index) => {
    const neighbour = slots[index + 1] ?? slots[index - 1];
    const gap = neighbour ? Math.abs(neighbour.dueAt - slot.dueAt) : DAY;
    return { ...slot, protocolId: protocol.id, key: `${slot.date} ${slot.time}`, reach: gap / 2 };
  });
}

const SLOTS_COMPARED = 12;

/**
 * The doses that a protocol called for before the app reminded of it, oldest first, as {key, date,
 * time, dueAt, dose}. Those that a logged or imported dose already stands for are left out.
 */
export function earlierDoses(state, protocol, now) {
  const slots = state.protocols
    .all()
    .flatMap((each) => slotsOf(state, each, now))
    .sort((a, b) => a.dueAt - b.dueAt);
  const own = slots.filter(({ protocolId }) => protocolId === protocol.id);
  if (!own.length) return [];

  const taken = new Set();
  const [first, last] = [own[0], own.at(-1)];
  const logs = state.doseLogs.between(
    first.dueAt - first.reach - DAY,
    last.dueAt + last.reach + DAY,
  );
  for (const peptideId of new Set(own.map(({ dose }) => dose.peptideId))) {
    const ofPeptide = slots.filter(({ dose }) => dose.peptideId === peptideId);
    let next = 0;
    for (const log of logs.filter((each) => each.peptideId === peptideId)) {
      while (ofPeptide[next]?.dueAt < log.takenAt) next++;
      const nearby = ofPeptide.slice(Math.max(0, next - SLOTS_COMPARED), next + SLOTS_COMPARED);
      taken.add(slotOf(log, nearby, taken));
    }
  }
  return own.filter((slot) => !taken.has(slot));
}
