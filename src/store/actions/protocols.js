import { countOnOffer } from '@/src/lib/protocols/count-on';
import { planProtocol, withPhase } from '@/src/lib/protocols/phases';
import { settleDoses } from '@/src/lib/protocols/questions';
import { stepsAfterPause, stepsStartingOn } from '@/src/lib/protocols/steps';
import { ask, goAhead } from '@/src/lib/questions';
import { existing, refuseIf } from '@/src/lib/refusal';
import { firstDayFrom } from '@/src/lib/schedule/days';
import { isPending } from '@/src/lib/schedule/pending';
import { currentPhase, doseFor, plannedDoses } from '@/src/lib/schedule/protocols';
import { stayLongerQuestion, stepNotice } from '@/src/lib/schedule/stages';
import { dayOf } from '@/src/lib/time/days';
import { newId } from '../ids';
import { checkDoseAmount, checkDosePart } from './checks';
import { withPlan, withSuccessorsJoined } from './phases';
import { withSyringeShared } from './protocol-syringe';
import { withDoubtHandedOn } from './schedule-doubt';
import { upToDate } from './upkeep';

const protocolIn = (state, id) => existing(state.protocols.get(id), 'protocol');

/** Writes into a protocol's past reminders the dose that each was for, and any other `fields`. */
function withDosesKept(state, protocol, fields) {
  const remove = state.reminders.where('protocolId', protocol.id);
  const add = remove.map((each) => ({
    ...each,
    ...(!isPending(each) && doseFor(state, each)),
    ...fields,
  }));
  return { ...state, reminders: state.reminders.change({ remove, add }) };
}

function checkDays(protocol, isNew, now) {
  const beside = { field: protocol.endDate ? 'endDate' : 'customDates' };
  refuseIf(
    !firstDayFrom(protocol, protocol.startDate),
    'This schedule has no day between its start and its end.',
    beside,
  );
  refuseIf(
    isNew && !firstDayFrom(protocol, dayOf(now)),
    'Every day of this schedule is in the past.',
    beside,
  );
}

/**
 * Adds a protocol, or with an `id` starts a new phase of one. Beside the backup's plain fields it
 * takes `laterSteps` of {afterDays, dose, unit}, a `course` of {weeksOn, weeksOff}, and the ids of
 * the protocols that it `sharesWith`.
 */
export function saveProtocol(initial, { answers, name, sharesWith, ...typed }, now) {
  const state = upToDate(initial, now);
  const peptide = existing(state.peptides.get(typed.peptideId), 'peptide');
  const old = typed.id ? protocolIn(state, typed.id) : null;
  checkDosePart(peptide, typed);
  for (const { dose } of [typed, ...(typed.laterSteps ?? [])]) checkDoseAmount(dose);
  const id = old?.id ?? newId();
  checkDays(planProtocol(state, { ...typed, id }, now).protocol, !old, now);

  const known = old?.peptideId === peptide.id ? plannedDoses(old) : [];
  const plan = planProtocol(
    state,
    { ...settleDoses(state, typed, { answers, known }, now), id },
    now,
  );
  const protocol = { ...plan.protocol, name: name || peptide.name };
  const before = old && old.peptideId !== peptide.id ? withDosesKept(state, old) : state;
  const planned = withPlan(before, { ...plan, protocol });
  const next = upToDate(sharesWith ? withSyringeShared(planned, id, sharesWith) : planned, now);
  const staysEnded = next.protocols.get(id).status === 'ended';
  return { ...next, result: { protocolId: id, staysEnded } };
}

const stopped = (state, protocol, fields, now) =>
  upToDate(
    { ...state, protocols: state.protocols.update(protocol, { ...fields, changedAt: now }) },
    now,
  );

/** A screen can be out of date, and must neither revive an ended protocol nor repeat a change. */
const onlyWhile =
  (status, change) =>
  (initial, { id }, now) => {
    const state = upToDate(initial, now);
    const protocol = protocolIn(state, id);
    refuseIf(protocol.status === 'ended', 'This protocol has ended.');
    return protocol.status === status ? change(state, protocol, now) : state;
  };

export const pauseProtocol = onlyWhile('active', (state, protocol, now) =>
  stopped(state, protocol, { status: 'paused', pausedAt: now }, now),
);

export const resumeProtocol = onlyWhile('paused', (state, old, now) => {
  const idleSince = Math.min(old.pausedAt ?? now, now);
  const phase = currentPhase(old);
  const steps = stepsAfterPause(phase.steps, dayOf(idleSince), dayOf(now));
  const protocol = { ...old, status: 'active', pausedAt: null };
  const plan = withPhase(state, protocol, { ...phase, steps }, { old, idleSince }, now);
  return upToDate(withPlan(state, plan), now);
});

const confirmation = (verb, message) => ({
  code: verb,
  title: `${verb} this protocol?`,
  message,
  choices: goAhead(`${verb} protocol`, { destructive: true }),
});

const ENDING = confirmation(
  'End',
  'Its reminders stop. Its history stays, and you can run it again.',
);
const DELETING = confirmation('Delete', 'Its doses stay in your history.');

function endedAfter(question, initial, { id, answers }, now) {
  const state = upToDate(initial, now);
  const protocol = protocolIn(state, id);
  ask(answers, question);
  const ended = stopped(state, protocol, { status: 'ended', ranOut: false }, now);
  return upToDate(withSuccessorsJoined(ended, protocol, now), now);
}

export const endProtocol = (state, input, now) => endedAfter(ENDING, state, input, now);

/** Its doses and past reminders stay, with no protocol. */
export function deleteProtocol(initial, input, now) {
  const { id } = input;
  const state = endedAfter(DELETING, initial, input, now);
  const protocol = state.protocols.get(id);
  return {
    ...withDosesKept(withDoubtHandedOn(state, protocol), protocol, { protocolId: null, phase: 0 }),
    protocols: state.protocols.remove(protocol),
    doseLogs: state.doseLogs.update(state.doseLogs.where('protocolId', id), { protocolId: null }),
  };
}

/** From the first card of a new step, goes back to the step before for as long as the user says. */
export function stayOnStep(initial, { reminderId, answers }, now) {
  const state = upToDate(initial, now);
  const reminder = existing(state.reminders.get(reminderId), 'reminder');
  const notice = stepNotice(state, reminder);
  refuseIf(!notice, 'This step has already begun. Edit the protocol to change its steps.');
  const old = protocolIn(state, reminder.protocolId);
  const day = ask(answers, stayLongerQuestion(state, reminder, notice, now));
  const phase = currentPhase(old);
  const steps = stepsStartingOn(phase.steps, notice.previousStep, day);
  const plan = withPhase(state, old, { ...phase, steps }, { old }, now);
  return { ...upToDate(withPlan(state, plan), now), result: { day } };
}

/** After a late or early dose, asks whether its schedule stays or counts on from it. */
export function keepOrCountOn(state, { logId, answers }, now) {
  const offer = countOnOffer(state, state.doseLogs.get(logId), now);
  if (!offer || ask(answers, offer.question) === 'keep') return {};
  return upToDate(withPlan(state, offer.plan), now);
}
