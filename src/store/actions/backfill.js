import { existing, refuseIf } from '@/src/lib/refusal';
import { untimedStamp } from '@/src/lib/transfer/additions';
import { earlierDoses } from '@/src/lib/transfer/earlier-doses';
import { newId } from '../ids';
import { upToDate } from './upkeep';

/** Logs a protocol's earlier doses that have these `keys`, with no vial and no site. */
export function fillInEarlierDoses(state, { protocolId, keys }, now) {
  const protocol = existing(state.protocols.get(protocolId), 'protocol');
  const ticked = new Set(keys);
  const add = earlierDoses(state, protocol, now)
    .filter(({ key }) => ticked.has(key))
    .map(({ date, dueAt, dose: { peptideId, amount, unit, part } }) => ({
      id: untimedStamp(date) + newId(),
      takenAt: dueAt,
      protocolId,
      peptideId,
      amount,
      unit,
      part,
    }));
  refuseIf(!add.length, 'Tick the doses that you took.');
  const doseLogs = state.doseLogs.change({ add });
  return { ...upToDate({ ...state, doseLogs }, now), result: { count: add.length } };
}
