import { BLEND_PARTS } from '@/src/lib/limits';
import { SITES } from '@/src/lib/sites/rotation';
import { SLEEP, WEIGHT_RANGE } from '@/src/lib/wellness/fields';
import {
  amount,
  between,
  day,
  dayCount,
  demand,
  flag,
  instant,
  list,
  name,
  oneOf,
  optional,
  positive,
  record,
  text,
  time,
  whole,
} from './kinds';
import { vial } from './vial';

export const BACKUP_FORMAT = 'peptide-usage-tracker';
export const BACKUP_VERSION = 1;

const doseUnit = oneOf('mcg', 'mg', 'IU');
const siteId = oneOf(...SITES.map(({ id }) => id));
const blendPart = optional(whole(0, BLEND_PARTS.most - 1));
const rating = optional(whole(1, 5));

const peptide = record({
  id: name,
  name,
  isCustom: optional(flag),
  halfLifeHours: optional(positive),
  libraryEntryId: optional(text),
  parts: optional(list(record({ name: text, amount: positive }))),
});

function withSchedule(protocol) {
  demand(protocol.scheduleType !== 'cycling' || protocol.cycleOnDays, 'cycles with no days on');
  return { ...protocol, times: [...new Set(protocol.times)] };
}

const protocol = record(
  {
    id: name,
    name: optional(text),
    peptideId: name,
    dose: positive,
    unit: doseUnit,
    part: blendPart,
    scheduleType: oneOf('daily', 'weekly', 'cycling', 'custom'),
    weekdays: optional(list(whole(0, 6))),
    cycleOnDays: optional(dayCount(0)),
    cycleOffDays: optional(dayCount(0)),
    customDates: optional(list(day)),
    everyNDays: optional(dayCount(1)),
    times: list(time),
    startDate: day,
    endDate: optional(day),
    status: oneOf('active', 'paused', 'ended'),
    createdAt: instant,
    pausedAt: optional(instant),
    resumedAt: optional(instant),
    doseChangedAt: optional(instant),
    plannedThrough: optional(day),
  },
  { fromFile: withSchedule },
);

const reminder = record(
  {
    id: name,
    protocolId: optional(name),
    dueAt: instant,
    date: optional(day),
    time: optional(time),
    status: oneOf('pending', 'completed', 'skipped', 'missed'),
    doseLogId: optional(name),
    notificationId: optional(text),
  },
  // A scheduled notification belongs to one phone.
  { toFile: (r) => ({ ...r, notificationId: '' }) },
);

const doseLog = record({
  id: name,
  protocolId: optional(name),
  peptideId: name,
  vialId: optional(name),
  amount: positive,
  unit: doseUnit,
  volumeMl: optional(amount),
  siteId,
  takenAt: instant,
  note: optional(text),
  deducted: optional(amount),
  syringeId: optional(text),
  part: blendPart,
  iuPerMg: optional(positive),
});

const wellnessEntry = record({
  id: name,
  date: day,
  weightKg: optional(between(...WEIGHT_RANGE.kg)),
  sleepHours: optional(between(...SLEEP.range)),
  sleepQuality: rating,
  mood: rating,
  energy: rating,
  symptoms: optional(list(record({ tag: name, severity: whole(1, 3) }))),
});

const settings = record(
  {
    weightUnit: optional(oneOf('kg', 'lb')),
    analyticsOptIn: optional(flag),
    crashOptIn: optional(flag),
    disclaimerAcceptedAt: optional(instant),
    syringeId: optional(text),
    excludedSiteIds: optional(list(siteId)),
    usualTime: optional(time),
    detailedNotifications: optional(flag),
  },
  { fromFile: (all) => Object.fromEntries(Object.entries(all).filter(([, v]) => v !== null)) },
);

/** All that a backup file holds. Nothing that is not named here is exported or restored. */
export const contents = record({
  exportedAt: optional(instant),
  peptides: list(peptide),
  protocols: list(protocol),
  reminders: list(reminder),
  doseLogs: list(doseLog),
  vials: list(vial),
  wellnessEntries: list(wellnessEntry),
  badges: list(record({ id: name, code: name, earnedAt: optional(instant) })),
  settings: optional(settings),
});

/** Each is [table, column, the table that it points into]. */
export const REFERENCES = [
  ['protocols', 'peptideId', 'peptides'],
  ['vials', 'peptideId', 'peptides'],
  ['doseLogs', 'peptideId', 'peptides'],
  ['doseLogs', 'vialId', 'vials'],
  ['doseLogs', 'protocolId', 'protocols'],
  ['reminders', 'protocolId', 'protocols'],
  ['reminders', 'doseLogId', 'doseLogs'],
];
