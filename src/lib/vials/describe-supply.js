import { writeDerived, writeTyped } from '../numbers/write';
import { writeDay, writeNearDay } from '../time/write';
import { factLine, listOf } from '../words';

const writeAmounts = ({ amounts }) =>
  listOf(amounts.map(({ amount, unit }) => writeDerived(amount, unit)));

/** How far a scheduled peptide's stock goes, as the words that follow "Stock". */
function writeReach({ lastDay, shortDay, goesOn }, now, write) {
  if (shortDay) return lastDay ? `to ${write(lastDay, now)}` : 'short of the next dose';
  return goesOn ? 'for a year or more' : 'for all planned doses';
}

/** "to 14 Jun", or with no schedule "12 doses" or "15 mg". */
export function writeSupply(supply, now) {
  if (!supply.vials.length) return 'none left';
  if (supply.isScheduled) return writeReach(supply, now, writeDay);
  return supply.doses === null ? writeAmounts(supply) : writeTyped(supply.doses, 'doses');
}

export const describeReach = (supply, now) => `Stock ${writeReach(supply, now, writeNearDay)}`;

/** "Stock to Fri 29 Jan · 7 doses · 1.75 mg in all". */
export function describeSupply(supply, now) {
  const { vials, held, isScheduled, shortDay, doses } = supply;
  if (!vials.length) return held.length ? 'No stock: expired vials do not count' : 'No stock';
  const isCounted = isScheduled ? shortDay && doses > 0 : doses !== null;
  return factLine(
    isScheduled && describeReach(supply, now),
    isCounted && writeTyped(doses, 'doses'),
    `${writeAmounts(supply)} in all`,
  );
}
