import { writeTyped } from '../numbers/write';
import { capitalise, factLine } from '../words';
import { describeVial, vialStatus, writeExpiry, writeMixed, writeVialSettings } from './describe';
import { groupBy } from './groups';
import { rememberByOwner } from './remember';
import { wasOpened } from './stock';

const writeLot = ({ lot }) => lot && `lot ${lot}`;

/** What can tell apart vials that were opened on one day, the most natural first. */
const MARKS = [writeLot, ({ source }) => source];

function marksAmong(twins) {
  const mark = MARKS.find((each) => new Set(twins.map(each)).size === twins.length);
  return twins.map((vial, index) => [vial.id, mark?.(vial) || `no. ${index + 1}`]);
}

// Vials keep their marks when they are finished, so every vial ever opened is compared.
function marksIn(vials) {
  const started = vials
    .all()
    .filter(wasOpened)
    .sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
  const twins = groupBy(
    started,
    (vial) => `${vial.peptideId} ${vial.total} ${vial.unit} ${vial.reconstitutedAt}`,
  ).filter(({ length }) => length > 1);
  return new Map(twins.flatMap(marksAmong));
}

const rememberMarks = rememberByOwner();

/** "lot 2611" or "no. 2" for a vial that has a look-alike, and null for any other. */
export const writeMark = ({ vials }, vial) =>
  rememberMarks(vials, [], () => marksIn(vials)).get(vial.id) ?? null;

/** "5 mg, mixed 11 Jan", which no other vial of its peptide shares, unless both are sealed. */
export const writeVialName = (state, vial, now) =>
  [
    writeTyped(vial.total, vial.unit),
    vial.state === 'on_hand' ? 'sealed' : writeMixed(vial, now),
    vial.state === 'on_hand' ? writeLot(vial) : writeMark(state, vial),
  ]
    .filter(Boolean)
    .join(', ');

/** Where a vial came from, with whatever else tells it from a look-alike. */
export const writeOrigin = (state, vial) =>
  factLine(
    ...new Set([vial.state !== 'on_hand' && writeMark(state, vial), writeLot(vial), vial.source]),
  );

/** A vial as one option of a picker. */
export const vialOption = (state, vial, now) => ({
  value: vial.id,
  label: describeVial(vial),
  detail: capitalise(
    factLine(
      vialStatus(vial, now).text,
      writeMixed(vial, now),
      writeOrigin(state, vial),
      writeExpiry(vial, now),
      writeVialSettings(vial),
    ),
  ),
});
