import { strengthOf, writeStrength } from '../draw/concentration';
import { writeDeadSpace } from '../draw/wording';
import { writeDerived, writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeDay } from '../time/write';
import { factLine } from '../words';
import { amountLeft, isLow } from './ledger';
import { isExpired, isOpen } from './stock';

const STATE_NAMES = {
  on_hand: 'On hand',
  in_use: 'In use',
  empty: 'Empty',
  discarded: 'Discarded',
};

export const writeLeft = (vial) => writeDerived(amountLeft(vial), vial.unit);

export const writeVialStrength = (vial) => vial.concentration && writeStrength(strengthOf(vial));

/** One line that tells a vial from its siblings. */
export const describeVial = (vial) =>
  vial.state === 'on_hand'
    ? `${writeTyped(vial.total, vial.unit)}, sealed`
    : factLine(
        `${writeLeft(vial)} left of ${writeTyped(vial.total, vial.unit)}`,
        writeVialStrength(vial),
      );

export const writeMixed = (vial, now) =>
  vial.reconstitutedAt &&
  `${vial.diluentMl ? 'mixed' : 'opened'} ${writeDay(vial.reconstitutedAt, now)}`;

/** "expires 7 Feb", said of one vial or of a `count` of them. */
export function writeExpiry(vial, now, count = 1) {
  if (!vial.expiresAt) return null;
  const verb = count > 1 ? 'expire' : 'expires';
  if (vial.expiresAt === dayOf(now)) return `${verb} today`;
  return `${isExpired(vial, now) ? 'expired' : verb} ${writeDay(vial.expiresAt, now)}`;
}

export const writeVialDates = (vial, now) =>
  factLine(writeMixed(vial, now), writeExpiry(vial, now));

/** The saved figures, beside the concentration, that change what a dose takes. */
export const writeVialSettings = ({ iuPerMg, deadSpaceMl }) =>
  factLine(iuPerMg && `${writeTyped(iuPerMg)} IU per mg`, writeDeadSpace(deadSpaceMl));

export const writeVialFacts = (vial, now) =>
  factLine(writeVialStrength(vial), writeVialDates(vial, now), writeVialSettings(vial));

/** A vial's state in words, with the status tone that goes with it. */
export function vialStatus(vial, now) {
  const name = STATE_NAMES[vial.state];
  if (!isOpen(vial)) return { text: name, tone: 'muted' };
  if (isExpired(vial, now)) return { text: `${name} · expired`, tone: 'alarm' };
  return isLow(vial) ? { text: `${name} · low`, tone: 'caution' } : { text: name, tone: 'accent' };
}
