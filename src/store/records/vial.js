import { exact, toExactText } from '@/src/lib/numbers/exact';
import { amountLeft } from '@/src/lib/vials/ledger';
import { defaultThreshold } from '@/src/lib/vials/stock';
import { utcMonthOf } from './common';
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
    concentration: strength && toExactText(exact(strength).div(keys.scale)),
    printedExpiry: vial.printedExpiry === undefined ? sealedExpiry : vial.printedExpiry,
  };
}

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
    reconstitutedAt: optional(day),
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
    corrections: optional(list(record({ at: instant, left: amount, covers: list(name) })), []),
    topUps: optional(list(record({ at: instant, addedMl: amount, from: positive })), []),
    alerted: optional(list(text), []),
  },
  file: {
    omit: ['unit', 'total', 'lowStockThreshold', 'concentration'],
    fields: { ...amountFields(UNITS.mg), ...amountFields(UNITS.IU) },
    read: fromFile,
    write: toFile,
  },
});
