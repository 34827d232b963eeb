import { patternOf, scheduleOf } from '@/src/lib/schedule/patterns';
import { currentPhase, doseOn } from '@/src/lib/schedule/protocols';
import { dayOf } from '@/src/lib/time/days';
import { blendPart, demandPart, doseUnit, doubtWith, onePage } from './common';
import { record, table } from './declare';
import {
  day,
  dayCount,
  demand,
  flag,
  idIn,
  implied,
  instant,
  list,
  name,
  oneOf,
  optional,
  positive,
  text,
  time,
  usually,
  whole,
} from './kinds';
import { withPlainFieldsAsPhase } from './protocol-upgrade';

const SCHEDULE = {
  scheduleType: oneOf('daily', 'weekly', 'cycling', 'custom'),
  weekdays: optional(list(whole(0, 6))),
  cycleOnDays: optional(dayCount(0)),
  cycleOffDays: optional(dayCount(0)),
  customDates: optional(list(day)),
  everyNDays: optional(dayCount(1)),
  times: list(time),
};

const UNUSED_SCHEDULE_FIELDS = {
  weekdays: [],
  cycleOnDays: 0,
  cycleOffDays: 0,
  customDates: [],
  everyNDays: null,
};

const phase = record({
  from: optional(day),
  firstSlots: optional(list(record({ date: day, time, lapses: optional(flag) }))),
  steps: list(
    record({ from: day, amount: positive, unit: doseUnit, afterDays: optional(dayCount(1)) }),
  ),
  part: blendPart,
  ...SCHEDULE,
  countFrom: day,
  course: optional(record({ weeksOn: dayCount(1), weeksOff: optional(dayCount(1)) })),
});

const missedReminder = record({
  date: day,
  time,
  phase: dayCount(0),
  peptideId: optional(name),
  amount: optional(positive),
  unit: optional(doseUnit),
  part: blendPart,
});

const doubt = doubtWith({
  // A change that lay ahead was made to hold from `since`.
  broughtBack: flag,
  // Its start date was the clock's own, and moved back.
  start: optional(record({ from: day, to: day })),
  // The rest is the protocol as it was then, with its missed reminders from then on.
  changedAt: optional(instant),
  pausedAt: optional(instant),
  peptideId: name,
  phaseCount: dayCount(1),
  missed: list(missedReminder),
});

function checkPhases({ phases }) {
  demand(phases.length, 'has no phase');
  for (const each of phases) {
    const { steps, scheduleType, cycleOnDays } = each;
    for (const field of patternOf(each).fields)
      demand(each[field] != null, `has a phase with no ${field}`);
    demand(steps.length, 'has a phase with no dose');
    demand(scheduleType !== 'cycling' || cycleOnDays, 'cycles with no days on');
    demand(
      steps.slice(1).every(({ afterDays }) => afterDays),
      'has a step with no length',
    );
  }
}

/** A file also gives the dose and the schedule that hold when it is written, as plain fields. */
function withCurrentPhase(protocol, now) {
  const { amount: dose, unit, part } = doseOn(protocol, dayOf(now));
  const schedule = { ...UNUSED_SCHEDULE_FIELDS, ...scheduleOf(currentPhase(protocol)) };
  return { ...protocol, dose, unit, part, ...schedule };
}

export const protocols = table({
  orderBy: 'createdAt',
  pageOf: onePage,
  fields: {
    id: name,
    name: optional(text, ''),
    peptideId: idIn('peptides'),
    phases: implied(list(phase)),
    startDate: day,
    endDate: optional(day),
    status: usually(oneOf('active', 'paused', 'ended'), 'active'),
    // It has ended by passing its last day, which a corrected clock can undo.
    ranOut: optional(flag, false),
    // Protocols with the same value here are drawn into one syringe when they are due together.
    sharedSyringe: optional(name),
    createdAt: instant,
    changedAt: optional(instant),
    pausedAt: optional(instant),
    doubt,
    // Only a protocol from before there were phases has this. Its earlier dose was not kept.
    doseChangedAt: optional(instant),
  },
  file: {
    fields: {
      dose: positive,
      unit: doseUnit,
      part: blendPart,
      ...SCHEDULE,
      resumedAt: optional(instant),
      plannedThrough: optional(day),
    },
    write: withCurrentPhase,
  },
  check: checkPhases,
  checkLinks: (protocol, find) =>
    demandPart(find('peptides', protocol.peptideId), currentPhase(protocol)),
  upgrade: withPlainFieldsAsPhase,
});
