import { strengthOf, writeStrength } from '../draw/concentration';
import { writeDeadSpace } from '../draw/wording';
import { writeDerived, writeTyped } from '../numbers/write';
import { dayOf } from '../time/days';
import { writeDay, writeFullDay } from '../time/write';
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
    ? factLine(`${writeTyped(vial.total, vial.unit)}, sealed`, writeVialStrength(vial))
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

/** The saved figures, beside the concentration, that change what a dose takes. */
export const writeVialSettings = ({ iuPerMg, deadSpaceMl }) =>
  factLine(iuPerMg && `${writeTyped(iuPerMg)} IU per mg`, writeDeadSpace(deadSpaceMl));

/** "use by 7 Feb" while an open vial's life is the one that its label gives after opening. */
const writeLife = (vial, now) =>
  vial.expiresAt && vial.expiresAt === vial.useBy && vial.expiresAt > dayOf(now)
    ? `use by ${writeDay(vial.expiresAt, now)}`
    : writeExpiry(vial, now);

export const writeVialFacts = (vial, now) =>
  factLine(writeVialStrength(vial), writeMixed(vial, now), writeLife(vial, now));

/** "5 mg powder", or "20 mg liquid at 10 mg/mL": the vial as it was bought. */
export function writeProduct(vial) {
  const product = `${writeTyped(vial.total, vial.unit)} ${vial.form}`;
  if (vial.form === 'powder') return product;
  const first = { ...vial, concentration: vial.topUps[0]?.from ?? vial.concentration, topUps: [] };
  return `${product} at ${writeVialStrength(first)}`;
}

/** "42.50", as money is written. */
const writeMoney = (price) => writeTyped(price).replace(/\.\d$/, '$&0');

export const writePrice = ({ price }) => price && `${writeMoney(price)} each`;

/** "3 sealed × 5 mg". */
export const writeSealed = ([vial, ...others]) =>
  `${writeTyped(others.length + 1)} sealed × ${writeTyped(vial.total, vial.unit)}`;

/** "Vial discarded", or "3 vials discarded". */
export const writeDone = (count, outcome) =>
  `${count > 1 ? writeTyped(count, 'vials') : 'Vial'} ${outcome}`;

/** What a vial's own page says beyond its card, as [name, text] pairs. */
export const vialDetails = (vial, now) =>
  [
    ['Diluent', vial.diluentMl && writeTyped(vial.diluentMl, 'mL')],
    ['Printed expiry', vial.printedExpiry && writeFullDay(vial.printedExpiry)],
    ['Source', vial.source],
    ['Lot', vial.lot],
    ['Price', vial.price && writeMoney(vial.price)],
    ['Discarded', vial.discardedOn && writeDay(vial.discardedOn, now)],
    ['Note', vial.note],
  ].filter(([, text]) => text);

/** A vial's state in words, with the status tone that goes with it. */
export function vialStatus(vial, now) {
  const name = STATE_NAMES[vial.state];
  if (!isOpen(vial)) return { text: name, tone: 'muted' };
  if (isExpired(vial, now)) return { text: `${name} · expired`, tone: 'alarm' };
  return isLow(vial) ? { text: `${name} · low`, tone: 'caution' } : { text: name, tone: 'accent' };
}

/** How a finished vial ended: "Empty", or "Discarded 11 Jan with 0.5 mg left". */
export function describeEnd(vial, now) {
  if (vial.state === 'empty') return STATE_NAMES.empty;
  const when = vial.discardedOn ? ` ${writeDay(vial.discardedOn, now)}` : '';
  return `${STATE_NAMES.discarded}${when} with ${writeLeft(vial)} left`;
}
