import { existing, refuseIf } from '@/src/lib/refusal';
import { firstDayFrom } from '@/src/lib/schedule/days';
import { dayOf } from '@/src/lib/time/days';
import { newId } from '../ids';
import { checkDoseAmount, checkDosePart } from './checks';
import { dropPending, replan } from './replan';
import { upToDate } from './upkeep';

/** A protocol that ran to its end date carries on when that date is moved on or cleared. */
function standingAfterEdit({ status, endDate, pausedAt, resumedAt }, edit, now) {
  const hasPassed = (day) => Boolean(day) && day < dayOf(now);
  const extended = status === 'ended' && hasPassed(endDate) && !hasPassed(edit.endDate);
  if (!extended) return { status, pausedAt, resumedAt };
  return pausedAt ? { status: 'paused', pausedAt } : { status: 'active', resumedAt: now };
}

const DOSE_FIELDS = ['peptideId', 'dose', 'unit', 'part'];

const changesDose = (old, edit) =>
  DOSE_FIELDS.some((name) => edit[name] !== undefined && edit[name] !== old[name]);

/** Adds a protocol, or with an `id` edits one. Only what is pending changes. */
export function saveProtocol(initial, { id, ...fields }, now) {
  const state = upToDate(initial, now);
  const peptide = existing(state.peptides.get(fields.peptideId), 'peptide');
  const old = id ? existing(state.protocols.get(id), 'protocol') : null;
  const protocol = {
    customDates: [],
    ...fields,
    id: id ?? newId(),
    name: fields.name || peptide.name,
    createdAt: old?.createdAt ?? now,
    doseChangedAt: old && changesDose(old, fields) ? now : old?.doseChangedAt,
    ...(old ? standingAfterEdit(old, fields, now) : { status: 'active' }),
  };
  checkDoseAmount(protocol.dose);
  checkDosePart(peptide, protocol);
  const beside = { field: protocol.endDate ? 'endDate' : 'customDates' };
  refuseIf(
    !firstDayFrom(protocol, protocol.startDate),
    'This schedule has no day between its start and its end.',
    beside,
  );
  refuseIf(
    !old && !firstDayFrom(protocol, dayOf(now)),
    'Every day of this schedule is in the past.',
    beside,
  );
  const protocols = state.protocols.change({ remove: old ? [old] : [], add: [protocol] });
  return {
    ...replan({ ...state, protocols }, protocol.id, now, old),
    result: { protocolId: protocol.id, staysEnded: protocol.status === 'ended' },
  };
}

function withFields(state, id, fields) {
  const protocol = existing(state.protocols.get(id), 'protocol');
  return dropPending({ ...state, protocols: state.protocols.update(protocol, fields) }, id);
}

/** A screen can be out of date, and must neither revive an ended protocol nor repeat a change. */
const onlyWhile =
  (status, change) =>
  (initial, { id }, now) => {
    const state = upToDate(initial, now);
    const protocol = existing(state.protocols.get(id), 'protocol');
    refuseIf(protocol.status === 'ended', 'This protocol has ended.');
    return protocol.status === status ? change(state, id, now) : state;
  };

export const pauseProtocol = onlyWhile('active', (state, id, now) =>
  withFields(state, id, { status: 'paused', pausedAt: now }),
);

export const resumeProtocol = onlyWhile('paused', (state, id, now) =>
  replan(withFields(state, id, { status: 'active', pausedAt: null, resumedAt: now }), id, now),
);

export const endProtocol = (state, { id }, now) =>
  withFields(upToDate(state, now), id, { status: 'ended' });

/** Its doses and past reminders stay, with no protocol. */
export function deleteProtocol(initial, { id }, now) {
  const state = endProtocol(initial, { id }, now);
  const orphan = (table) => table.update(table.where('protocolId', id), { protocolId: null });
  return {
    ...state,
    protocols: state.protocols.remove(state.protocols.get(id)),
    reminders: orphan(state.reminders),
    doseLogs: orphan(state.doseLogs),
  };
}
