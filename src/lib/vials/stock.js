import { exact } from '../numbers/exact';
import { dayOf, daysBetween } from '../time/days';
import { amountLeft } from './ledger';

export const EXPIRY_NOTICE_DAYS = 7;
const LOW_STOCK_SHARE = '0.2';

export const defaultThreshold = (total) => exact(total).mul(LOW_STOCK_SHARE);

export const isOpen = (vial) => vial.state === 'in_use' || vial.state === 'on_hand';
/** Whether a vial has been mixed or opened, also if it was discarded since. */
export const wasOpened = (vial) =>
  vial.state === 'discarded'
    ? Boolean(vial.reconstitutedAt || (vial.form === 'powder' && vial.concentration)) ||
      amountLeft(vial).lt(exact(vial.total))
    : vial.state !== 'on_hand';

export const canCorrect = (vial) => vial.state === 'in_use' || vial.state === 'empty';
export const shareLeft = (vial) => amountLeft(vial).div(exact(vial.total)).valueOf();

export const daysToExpiry = (vial, instant) =>
  vial.expiresAt ? daysBetween(dayOf(instant), vial.expiresAt) : Infinity;
export const isExpiredOn = ({ expiresAt }, day) => Boolean(expiresAt) && expiresAt < day;
export const isExpired = (vial, instant) => isExpiredOn(vial, dayOf(instant));

/** The earlier of two days, either of which may be missing. */
export const earlierDay = (a, b) => [a, b].filter(Boolean).sort()[0] ?? null;

const expiryOf = (vial) => vial.expiresAt ?? '9999';

export const firstToExpire = (a, b) =>
  Number(expiryOf(a) > expiryOf(b)) - Number(expiryOf(a) < expiryOf(b));

/** Vials in use, then sealed ones, each with the first to expire on top. */
export const openVials = ({ vials }) =>
  ['in_use', 'on_hand'].flatMap((state) =>
    vials
      .page('open')
      .filter((vial) => vial.state === state)
      .sort(firstToExpire),
  );

/** One peptide's open vials that are `in_use` or `on_hand`, with the first to expire on top. */
export const vialsOf = ({ vials }, peptideId, vialState) =>
  vials
    .page('open')
    .filter((vial) => vial.peptideId === peptideId && vial.state === vialState)
    .sort(firstToExpire);

export const finishedVials = ({ vials }, count) =>
  vials.newest(count, { matches: (vial) => !isOpen(vial) });

export const countFinishedVials = ({ vials }) => vials.size - vials.page('open').length;

export const vialsInUse = (state, peptideId) => vialsOf(state, peptideId, 'in_use');
