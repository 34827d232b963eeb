import fc from 'fast-check';
import Papa from 'papaparse';
import { saveCheckIn } from '@/src/store/actions/wellness';
import { openTracker, START } from '@/test/tracker';
import { importText } from '@/test/transfer';
import { SITES } from '../sites/rotation';
import { addDays, DAY, HOUR } from '../time/days';
import { writeCheckInsCsv, writeDosesCsv } from './export';

const ZONES = ['UTC', 'Europe/Berlin', 'America/St_Johns', 'Pacific/Auckland'];
const BERLIN_FALLS_BACK = Date.parse('2026-10-25T01:00:00Z');
const PARTS = [
  { name: '+A (x); y', amount: '50' },
  { name: 'B', amount: '10/3' },
];
const PEPTIDES = [['Sample 5 mg'], ['=cmd|x'], ['Tirzepatide'], ['Duo, "new"', PARTS], ['-x']];

const userText = fc.oneof(
  fc.constantFrom('', '=1+1', "'=1", '@SUM(A1)', '-2\n+3', 'a | b', '"q", r; s', 'n/a', 'café'),
  fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => text.trim()),
);

const anyDose = fc.record({
  peptide: fc.nat(PEPTIDES.length - 1),
  takenAt: fc
    .oneof(
      fc.integer({ min: START - 900 * DAY, max: START }),
      fc.integer({ min: BERLIN_FALLS_BACK - HOUR, max: BERLIN_FALLS_BACK + HOUR }),
    )
    .map((instant) => instant - (instant % 1000)),
  amount: fc.constantFrom(
    '250',
    '1500',
    '1.25',
    '0.001',
    '2.125',
    '7/3',
    '1000/7',
    '0.12345678901234567',
  ),
  unit: fc.constantFrom('mcg', 'mg', 'IU'),
  part: fc.constantFrom(null, 0, 1),
  siteId: fc.constantFrom(null, ...SITES.map(({ id }) => id)),
  note: userText,
  isShared: fc.boolean(),
});

async function trackerWith(doses) {
  const tracker = await openTracker();
  const ids = [];
  for (const [name, parts] of PEPTIDES) ids.push(await tracker.peptide(name, parts));
  const add = doses.flatMap(({ peptide, part, isShared, ...dose }, index) => {
    const injectionId = isShared ? `syringe-${index}` : null;
    return [peptide, ...(isShared ? [(peptide + 1) % ids.length] : [])].map((which) => ({
      ...dose,
      id: `dose-${index}-${which}`,
      peptideId: ids[which],
      part: PEPTIDES[which][1] ? part : null,
      injectionId,
    }));
  });
  await tracker.run(({ doseLogs }) => ({ doseLogs: doseLogs.change({ add }) }));
  return tracker;
}

function dosesOf({ state }) {
  const logs = state.doseLogs.all();
  return logs.map(({ takenAt, peptideId, amount, unit, part, siteId, note, injectionId }) => {
    const { name, parts } = state.peptides.get(peptideId);
    const sharesWith = injectionId && logs.findIndex((log) => log.injectionId === injectionId);
    return { takenAt, name, parts, amount, unit, part, siteId, note, sharesWith };
  });
}

const cellsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test('exported doses import into an empty app as the same doses, in any time zone', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyDose, { minLength: 1, maxLength: 12 }),
      fc.constantFrom(...ZONES),
      fc.constantFrom(...ZONES),
      async (doses, zoneOfExport, zoneOfImport) => {
        setTimeZone(zoneOfExport);
        const [source, empty] = [await trackerWith(doses), await openTracker()];
        const csv = writeDosesCsv(source.state);
        for (const cell of cellsOf(csv).flatMap(Object.values)) {
          expect(cell).not.toMatch(/^\s*[=+\-@]/);
        }

        setTimeZone(zoneOfImport);
        expect((await importText(empty, csv)).unread).toEqual([]);
        expect(dosesOf(empty)).toEqual(dosesOf(source));
        expect((await importText(source, csv)).additions.doses).toEqual([]);
      },
    ),
  ));

test('a dose from two vials is one row in local time, with its units, vials and lots', async () => {
  setTimeZone('Europe/Berlin');
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg', { lot: 'A1' });
  const secondVialId = await tracker.vial('10 mg', { lot: '=B2' });
  const log = {
    id: 'split',
    takenAt: START,
    peptideId: tracker.state.vials.get(vialId).peptideId,
    amount: '900',
    unit: 'mcg',
    siteId: 'thigh-L',
    ...{ vialId, deducted: '0.5', volumeMl: '0.2' },
    ...{ secondVialId, secondAmount: '400', secondDeducted: '0.4', secondVolumeMl: '0.08' },
  };
  const csv = writeDosesCsv({ ...tracker.state, doseLogs: tracker.state.doseLogs.add(log) });
  expect(cellsOf(csv)).toMatchObject([
    {
      Date: '2027-01-06',
      Time: '10:00:00',
      Peptide: 'Sample A',
      Dose: '900',
      Unit: 'mcg',
      'Units drawn': '28',
      Syringe: 'U-100',
      Site: 'Left thigh',
      Vial: '5 mg, mixed 6 Jan 2027',
      Lot: 'A1',
      'Second vial': '10 mg, mixed 6 Jan 2027',
      'Second lot': "'=B2",
    },
  ]);
  const empty = await openTracker();
  await importText(empty, csv);
  expect(dosesOf(empty)).toMatchObject([{ takenAt: START, amount: '900', unit: 'mcg' }]);
});

test('a rounded dose that was changed in a spreadsheet is read as changed', async () => {
  const dose = { peptide: 2, takenAt: START, amount: '7/3', unit: 'mg', siteId: null, note: '' };
  const csv = writeDosesCsv((await trackerWith([dose])).state);
  const empty = await openTracker();
  await importText(empty, csv.replace('2.33333', '2.5'));
  expect(dosesOf(empty)).toMatchObject([{ amount: '2.5' }]);
});

const optional = (value) => fc.option(value, { freq: 3 });
const score = optional(fc.integer({ min: 1, max: 5 }));
const anyCheckIn = fc.record({
  weight: optional(fc.integer({ min: 4500, max: 39_000 }).map((n) => String(n / 100))),
  sleepHours: optional(fc.constantFrom('0', '7.5', '24')),
  mood: fc.integer({ min: 1, max: 5 }),
  energy: score,
  sleepQuality: score,
  symptoms: fc.uniqueArray(
    fc.record({
      tag: fc.constantFrom('Vomiting', '=itch', 'Hiccups; loud', 'Pain (left)'),
      severity: fc.integer({ min: 1, max: 3 }),
    }),
    { selector: ({ tag }) => tag },
  ),
});

test('exported check-ins import into an empty app as the same check-ins', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyCheckIn, { minLength: 1, maxLength: 5 }),
      fc.constantFrom('kg', 'lb'),
      async (checkIns, weightUnit) => {
        const [source, empty] = [await openTracker(), await openTracker()];
        for (const [ago, fields] of checkIns.entries()) {
          await source.run(saveCheckIn, {
            ...fields,
            weightUnit,
            date: addDays('2027-01-05', -ago),
          });
        }
        await importText(empty, writeCheckInsCsv(source.state));
        const entriesOf = ({ state }) =>
          state.wellnessEntries.all().map(({ id, ...entry }) => entry);
        expect(entriesOf(empty)).toEqual(entriesOf(source));
      },
    ),
  ));
