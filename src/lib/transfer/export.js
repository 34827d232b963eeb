import Papa from 'papaparse';
import { onScale, syringeById } from '../draw/syringes';
import { totalVolumeOf } from '../history/injections';
import { roundToSignificant, toExactText } from '../numbers/exact';
import { SIGNIFICANT_DIGITS } from '../numbers/write';
import { siteById } from '../sites/rotation';
import { dayOf, timeOf } from '../time/days';
import { writeVialName } from '../vials/names';
import { fromKg } from '../wellness/weight';
import { FORMULA, WHOLE_BLEND, writeAmountCells, writePartsCell, writeSymptomsCell } from './cells';

// Without this mark, Excel does not read a file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

// Seen from then, every date is written with its year, which a file needs.
const LONG_AGO = 0;

/** `columns` gives each heading's cell for a record. */
function writeCsv(columns, records) {
  const cells = Object.values(columns);
  const rows = records.map((record) => cells.map((cellOf) => cellOf(record) ?? ''));
  const text = Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

const twoDigits = (number) => String(number).padStart(2, '0');

/** Tells apart the two passings of an hour that a clock change repeats. */
function writeOffset(instant) {
  const ahead = -new Date(instant).getTimezoneOffset();
  const minutes = Math.abs(ahead);
  return `UTC${ahead < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

const writeFigure = (value) => value && toExactText(roundToSignificant(value, SIGNIFICANT_DIGITS));
const byId = (records, valueOf = (record) => record) =>
  new Map(records.map((record) => [record.id, valueOf(record)]));

/** Every dose, oldest first. A dose from two vials is one row that names both. */
export function writeDosesCsv(state) {
  const logs = state.doseLogs.all();
  const peptides = byId(state.peptides.all());
  const protocols = byId(state.protocols.all());
  const vials = byId(state.vials.all(), (vial) => ({
    name: writeVialName(state, vial, LONG_AGO),
    lot: vial.lot,
  }));
  const injectionIds = [...new Set(logs.map((log) => log.injectionId).filter(Boolean))];
  const injectionNumbers = new Map(injectionIds.map((id, index) => [id, index + 1]));

  const partsOf = (log) => peptides.get(log.peptideId).parts;
  const syringeOf = (log) => syringeById(log.syringeId);

  const columns = {
    Date: (log) => dayOf(log.takenAt),
    Time: (log) => `${timeOf(log.takenAt)}:${twoDigits(new Date(log.takenAt).getSeconds())}`,
    Peptide: (log) => peptides.get(log.peptideId).name,
    Dose: (log) => writeAmountCells(log.amount)[0],
    Unit: (log) => log.unit,
    'Dose of': (log) => (partsOf(log).length ? (partsOf(log)[log.part]?.name ?? WHOLE_BLEND) : ''),
    'Units drawn': (log) =>
      log.volumeMl &&
      syringeOf(log).scale &&
      writeFigure(onScale(totalVolumeOf(log), syringeOf(log))),
    Syringe: (log) => log.volumeMl && (syringeOf(log).scale ?? syringeOf(log).name),
    'Volume (mL)': (log) => writeFigure(totalVolumeOf(log)),
    Site: (log) => siteById(log.siteId)?.label,
    Vial: (log) => vials.get(log.vialId)?.name,
    Lot: (log) => vials.get(log.vialId)?.lot,
    'Second vial': (log) => vials.get(log.secondVialId)?.name,
    'Second lot': (log) => vials.get(log.secondVialId)?.lot,
    Protocol: (log) => protocols.get(log.protocolId)?.name,
    Note: (log) => log.note,
    'Blend of': (log) => writePartsCell(partsOf(log)),
    'Shared syringe': (log) => injectionNumbers.get(log.injectionId),
    'Exact dose': (log) => writeAmountCells(log.amount)[1],
    'UTC offset': (log) => writeOffset(log.takenAt),
  };
  return writeCsv(columns, logs);
}

export function writeCheckInsCsv({ wellnessEntries, settings: { weightUnit } }) {
  const columns = {
    Date: (entry) => entry.date,
    [`Weight (${weightUnit})`]: ({ weightKg }) =>
      weightKg && toExactText(fromKg(weightKg, weightUnit)),
    'Sleep (hours)': (entry) => entry.sleepHours,
    'Sleep quality (1 to 5)': (entry) => entry.sleepQuality,
    'Mood (1 to 5)': (entry) => entry.mood,
    'Energy (1 to 5)': (entry) => entry.energy,
    'Symptoms and severity': (entry) => writeSymptomsCell(entry.symptoms),
  };
  return writeCsv(columns, wellnessEntries.all());
}
