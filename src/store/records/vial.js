import { concentrationOf } from '@/src/lib/draw/concentration';
import { exact, toExactText } from '@/src/lib/numbers/exact';
import { EVENT_LISTS } from '@/src/lib/vials/events';
import { amountLeft } from '@/src/lib/vials/ledger';
import { defaultThreshold } from '@/src/lib/vials/stock';
import { agree } from '@/src/lib/vials/top-ups';
import { doubtWith, utcMonthOf } from './common';
import { record, table } from './declare';
import {
  amount,
  day,
  dayCount,
  demand,
  idIn,
  implied,
  instant,
  list,
  name,
  oneOf,
  optional,
  positive,
  signed,
  text,
  usually,
  whole,
} from './kinds';

// The file names a vial's amounts by their unit, and gives a concentration in mcg rather than mg.
const UNITS = {
  mg: {
    total: 'totalMg',
    left: 'remainingMg',
    low: 'lowStockThresholdMg',
    strength: 'concentrationMcgPerMl',
    scale: 1000,
  },
  IU: {
    total: 'totalIu',
    left: 'remainingIu',
    low: 'lowStockThresholdIu',
    strength: 'concentrationIuPerMl',
    scale: 1,
  },
};

const amountFields = ({ total, left, low, strength }) => ({
  [total]: optional(positive),
  [left]: optional(amount),
  [low]: optional(amount),
  [strength]: optional(positive),
});

function toFile(vial) {
  const { total, left, low, strength, scale } = UNITS[vial.unit];
  return {
    ...vial,
    [total]: vial.total,
    [left]: toExactText(amountLeft(vial)),
    [low]: vial.lowStockThreshold,
    [strength]: vial.concentration && toExactText(exact(vial.concentration).mul(scale)),
  };
}

/** Scaling can round a long fraction, so the file also has it as saved. The named figure rules. */
const concentrationIn = ({ concentration }, named) =>
  concentration && agree(concentration, named) ? concentration : toExactText(named);

function fromFile(vial) {
  const unit = vial.totalIu && !vial.totalMg ? 'IU' : 'mg';
  const keys = UNITS[unit];
  const [total, left, strength] = [vial[keys.total], vial[keys.left], vial[keys.strength]];
  demand(total, `has no ${keys.total}`);
  demand(left, `has no ${keys.left}`);
  demand(exact(left).lte(exact(total)), 'has more left than it ever held');

  // An overdrawn vial's balance is below zero. It counts only while it agrees with what is stated.
  const balanceAgrees = vial.balance && amountLeft({ ...vial, total }).equals(exact(left));
  const sealedExpiry = vial.state === 'on_hand' ? vial.expiresAt : null;
  return {
    ...vial,
    unit,
    total,
    balance: balanceAgrees ? vial.balance : left,
    lowStockThreshold: vial[keys.low] ?? toExactText(defaultThreshold(total)),
    concentration: strength && concentrationIn(vial, exact(strength).div(keys.scale)),
    printedExpiry: vial.printedExpiry === undefined ? sealedExpiry : vial.printedExpiry,
  };
}

const EVENT_FIELDS = {
  at: instant,
  order: implied(whole(1, Number.MAX_SAFE_INTEGER)),
  covers: implied(list(name)),
  coversThrough: optional(instant),
};

const events = (fields) => optional(list(record({ ...EVENT_FIELDS, ...fields })), []);

/** Events that were saved without an order happened in the order of their times. */
function withEventsOrdered(vial) {
  const lists = EVENT_LISTS.map((key) => [key, vial[key] ?? []]);
  const all = lists.flatMap(([, each]) => each);
  if (all.every(({ order, covers }) => order && covers)) return vial;
  const places = new Map(all.sort((a, b) => a.at - b.at).map((event, at) => [event, at + 1]));
  const ordered = (event) => ({
    ...event,
    order: places.get(event),
    covers: event.covers ?? [],
    coversThrough: event.coversThrough ?? null,
  });
  return { ...vial, ...Object.fromEntries(lists.map(([key, each]) => [key, each.map(ordered)])) };
}

// A file may round a concentration that was worked out.
const ROUNDED_BY_AT_MOST = '0.001';

/** A first concentration that is not the amount over the diluent was read off the label. */
function statedUnitOf({ unit = 'mg', total, diluentMl, concentration, topUps }) {
  const first = topUps?.[0]?.from ?? concentration;
  if (!first) return null;
  const workedOut = concentrationOf({ total, diluentMl });
  return workedOut?.div(exact(first)).sub(1).abs().lte(ROUNDED_BY_AT_MOST) ? null : unit;
}

const upgrade = (vial) => ({
  ...withEventsOrdered(vial),
  statedUnit: vial.statedUnit === undefined ? statedUnitOf(vial) : vial.statedUnit,
});

export const vials = table({
  orderBy: 'createdAt',
  pageOf: (createdAt, { state }) =>
    state === 'on_hand' || state === 'in_use' ? 'open' : utcMonthOf(createdAt).slice(0, 4),
  fields: {
    id: name,
    peptideId: idIn('peptides'),
    state: usually(oneOf('on_hand', 'in_use', 'empty', 'discarded'), 'on_hand'),
    createdAt: instant,
    form: optional(oneOf('powder', 'liquid'), 'powder'),
    unit: usually(oneOf('mg', 'IU'), 'mg'),
    total: positive,
    balance: implied(signed),
    lowStockThreshold: amount,
    diluentMl: optional(positive),
    concentration: optional(positive),
    statedUnit: optional(oneOf('mg', 'mcg', 'IU')),
    statedPerMl: optional(positive),
    capacityMl: optional(positive),
    reconstitutedAt: optional(day),
    // What the clock read when that day was given.
    datedAt: optional(instant),
    // It holds the day as given, which lay ahead of the clock.
    doubt: doubtWith({ reconstitutedAt: day }),
    expiresAt: optional(day),
    printedExpiry: optional(day),
    useBy: optional(day),
    useWithinDays: optional(dayCount(0)),
    syringeId: optional(text),
    deadSpaceMl: optional(amount),
    iuPerMg: optional(positive),
    source: optional(text, ''),
    lot: optional(text, ''),
    price: optional(amount),
    note: optional(text, ''),
    corrections: events({ left: amount }),
    topUps: events({ addedMl: amount, from: positive }),
    losses: events({ amount }),
    discardedOn: optional(day),
    alerted: optional(list(text), []),
  },
  file: {
    omit: ['unit', 'total', 'lowStockThreshold'],
    fields: { ...amountFields(UNITS.mg), ...amountFields(UNITS.IU) },
    read: fromFile,
    write: toFile,
  },
  upgrade,
});
