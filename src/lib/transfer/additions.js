import CRC32 from 'crc-32';
import { convert, stockUnit } from '../draw/amounts';
import { toExactText } from '../numbers/exact';
import { DAY, dayOf, HOUR, instantOf, MINUTE } from '../time/days';

/* What of a file is not in the records yet. */

/** The same for 0.25 mg and 250 mcg. */
export function sizeOf({ amount, unit, part }) {
  const stock = stockUnit(unit);
  return `${toExactText(convert(amount, unit, stock))} ${stock} ${part}`;
}

const stampOf = (written) => (Date.parse(written) / MINUTE).toString(36);

/** The start of the id of a dose on this day whose time the app chose, because none was given. */
export const untimedStamp = (day) => stampOf(`${day}T00:00:00Z`);

/**
 * Gives each dose an id made from what the file says of it. The file's next import then knows the
 * dose, even once it has been edited, or the time zone or the usual time has changed.
 */
export function identifier() {
  const seen = new Map();
  return (dose) => {
    const minute = stampOf(dose.written);
    const content = `${dose.peptide.name.toLowerCase()} ${sizeOf(dose)}`;
    const repeat = (seen.get(minute + content) ?? 0) + 1;
    seen.set(minute + content, repeat);
    return minute + (CRC32.str(`${content} ${repeat}`) >>> 0).toString(36);
  };
}

// From the surest to the loosest, so that a near match never takes the log of an exact one.
const SAME_MOMENT = [
  (dose, log) => dose.at !== null && Math.abs(dose.at - log.takenAt) < MINUTE,
  (dose, log) => dose.at !== null && Math.abs(dose.at - log.takenAt) < HOUR,
  (dose, log) => dose.at === null && dose.day === dayOf(log.takenAt),
  (dose, log) => log.id.startsWith(untimedStamp(dose.day)),
];

/**
 * The doses that no log stands for. A log of the same amount stands for one within the hour, or on
 * its day where either of the two came with no time.
 */
function newDoses({ doseLogs }, doses) {
  const ids = new Set(doses.map(({ id }) => id));
  const logs = doses.length ? doseLogs.all() : [];
  const imported = new Set(logs.map(({ id }) => id).filter((id) => ids.has(id)));
  const slotOf = (peptideId, instant) => `${peptideId} ${Math.floor(instant / DAY)}`;
  const unclaimed = new Map();
  for (const log of logs.filter(({ id }) => !imported.has(id))) {
    const slot = slotOf(log.peptideId, log.takenAt);
    unclaimed.set(slot, [...(unclaimed.get(slot) ?? []), log]);
  }

  function claims(dose, isSameMoment) {
    const around = dose.at ?? Date.parse(dose.day) + DAY / 2;
    return [-DAY, 0, DAY].some((shift) => {
      const near = unclaimed.get(slotOf(dose.peptide.id, around + shift)) ?? [];
      const index = near.findIndex(
        (log) => isSameMoment(dose, log) && sizeOf(log) === sizeOf(dose),
      );
      return index >= 0 && near.splice(index, 1);
    });
  }

  return SAME_MOMENT.reduce(
    (left, isSameMoment) => left.filter((dose) => !dose.peptide.id || !claims(dose, isSameMoment)),
    doses.filter(({ id }) => !imported.has(id)),
  );
}

const isBlank = (value) => value == null || value.length === 0;

/** Each check-in as the `fields` that its date has no value for, and the `previous` entry if any. */
function newCheckIns({ wellnessEntries }, checkIns) {
  const entries = checkIns.length ? wellnessEntries.all() : [];
  const byDate = new Map(entries.map((entry) => [entry.date, entry]));
  return checkIns.flatMap(({ date, ...given }) => {
    const previous = byDate.get(date);
    const missing = Object.entries(given).filter(([name]) => isBlank(previous?.[name]));
    return missing.length ? [{ date, previous, fields: Object.fromEntries(missing) }] : [];
  });
}

/** What a file's {doses, checkIns} would add. A dose with no time is given the usual one. */
export function additionsTo(state, { doses, checkIns }, now) {
  const timeOf = ({ at, day }) => at ?? Math.min(instantOf(day, state.settings.usualTime), now);
  return {
    doses: newDoses(state, doses)
      .map((dose) => ({ ...dose, takenAt: timeOf(dose) }))
      .sort((a, b) => a.takenAt - b.takenAt),
    checkIns: newCheckIns(state, checkIns).sort((a, b) => (a.date < b.date ? -1 : 1)),
  };
}
