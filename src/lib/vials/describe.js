import { writeConcentration } from '../draw/concentration';
import { writeDeadSpace } from '../draw/wording';
import { writeDerived, writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeDay } from '../time/write';
import { factLine } from '../words';
import { amountLeft } from './ledger';
import { isExpired, isLow, isOpen } from './stock';

const STATE_NAMES = {
  on_hand: 'On hand',
  in_use: 'In use',
  empty: 'Empty',
  discarded: 'Discarded',
};

export const writeLeft = (vial) => writeDerived(amountLeft(vial), vial.unit);

export const writeVialStrength = (vial) =>
  vial.concentration && writeConcentration(vial.concentration, vial.unit);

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

export function writeExpiry(vial, now) {
  if (!vial.expiresAt) return null;
  if (vial.expiresAt === dayOf(now)) return 'expires today';
  return `${isExpired(vial, now) ? 'expired' : 'expires'} ${writeDay(vial.expiresAt, now)}`;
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
