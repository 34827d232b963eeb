import { columnsLeftOut, withRole } from '@/src/lib/transfer/columns';
import { MAX_ROWS, readSheet, readSheetFile } from '@/src/lib/transfer/sheet';
import { writeWeight } from '@/src/lib/wellness/describe';
import { contentsOf, openTracker, START } from '@/test/tracker';
import { doseLines, importText, previewOf } from '@/test/transfer';
import { importRecords } from './import';
import { saveProtocol } from './protocols';
import { updateSettings } from './settings';
import { saveCheckIn } from './wellness';

let tracker;
beforeEach(async () => {
  setTimeZone('UTC');
  tracker = await openTracker();
});

const lines = (...rows) => rows.join('\n');
const weights = (unit = 'kg') =>
  tracker.state.wellnessEntries.all().map((e) => `${e.date} ${writeWeight(e.weightKg, unit)}`);
const notes = () => tracker.state.doseLogs.all().map(({ note }) => note);
const causes = ({ unread }) => unread.map(({ number, cause }) => `${number}: ${cause}`);
const titles = ({ questions }) => questions.map(({ title }) => title);

const DIARY = lines(
  'Date,Jab,Time,Site,Jab Notes,Pain Level,Recorded Weight (kg),Day Notes,Nausea',
  '"2026-08-01","","","","","","97.20","",',
  '"2026-08-03","Zepbound® 2.5 mg","20:15","Stomach - Lower Left","","1","96.80","",',
  '"2026-08-10","Zepbound® 5.0 mg","20:40","Stomach - Upper Mid","sore, briefly","2","","",1',
);

describe('other apps’ layouts', () => {
  test('a diary with the brand and the dose in one cell', async () => {
    const plan = await importText(tracker, DIARY);
    expect(doseLines(tracker)).toEqual([
      '2026-08-03 20:15 Tirzepatide 2.5 mg abd-L-lower',
      '2026-08-10 20:40 Tirzepatide 5 mg',
    ]);
    expect(notes()).toEqual(['', 'sore, briefly\nSite: Stomach - Upper Mid']);
    expect(weights()).toEqual(['2026-08-01 97.2 kg', '2026-08-03 96.8 kg']);
    const leftOut = columnsLeftOut(plan.sheet, plan.match).map(({ heading }) => heading);
    expect(leftOut).toEqual(['Pain Level', 'Nausea']);
    expect(tracker.state.peptides.all()).toMatchObject([{ isCustom: false }]);
  });

  test.each([' | ', '\n'])('a day’s shots joined by %j, beside a level', async (join) => {
    const cell = (...items) => `"${items.join(join)}"`;
    const plan = await importText(
      tracker,
      lines(
        'Date,Avg Semaglutide Level (mg),Shot,Time,Site,Taken,Recorded Weight (lbs)',
        `2026-05-04,0.3,${cell('Ozempic 0.5mg', 'TB-500 750mcg')},${cell('06:50', '22:10')},${cell('', 'Arm - Right')},${cell('Yes', 'Yes')},188.2`,
        '2026-05-05,0.7,,,,,',
        '2026-05-11,0.4,Ozempic 1mg,06:50,Thigh - Left,No,',
      ),
    );
    expect(doseLines(tracker)).toEqual([
      '2026-05-04 06:50 Semaglutide 0.5 mg',
      '2026-05-04 22:10 TB-500 750 mcg arm-R',
    ]);
    expect(weights('lb')).toEqual(['2026-05-04 188.2 lb']);
    expect(causes(plan)).toEqual(['4: It is marked as not taken.']);
  });

  test('a reminder app’s record, by the instants at which doses were taken', async () => {
    setTimeZone('America/New_York');
    const plan = await importText(
      tracker,
      lines(
        'Reminded;Name;Dosage;Taken;Reminded (ISO 8601);Taken (ISO 8601)',
        '3/4/26 9:00 PM;KPV;0,5 mg;3/4/26 9:20 PM;2026-03-05T02:00:00Z;2026-03-05T02:20:00Z',
        '3/5/26 9:00 PM;KPV;500mcg;;2026-03-06T02:00:00Z;',
      ),
    );
    expect(doseLines(tracker)).toEqual(['2026-03-04 21:20 KPV 0.5 mg']);
    expect(causes(plan)).toEqual(['3: “Taken (ISO 8601)” is blank.']);
  });

  test('a scale’s file gives each day’s first weight, though the newest is on top', async () => {
    await importText(
      tracker,
      lines(
        'Date,"Weight (kg)","Fat mass (kg)"',
        '"2026-06-02 22:01:00",71.9,',
        '"2026-06-02 06:30:10",71.100,18.0',
        '"2026-06-01 06:41:00",71.4,18.2',
      ),
    );
    expect(weights()).toEqual(['2026-06-01 71.4 kg', '2026-06-02 71.1 kg']);
  });

  test('of a dose in syringe units and in mg, the mg is read', async () => {
    await importText(tracker, lines('Date,Peptide,Dose (units),mg', '2026-01-05,KPV,20,0.5'));
    expect(doseLines(tracker)).toEqual(['2026-01-05 08:00 KPV 0.5 mg']);
  });

  test('a title, empty rows, semicolons and a byte-order mark change nothing', async () => {
    await tracker.run(updateSettings, { usualTime: '19:30' });
    const text = [
      '\uFEFFDoses, 2026;;;',
      ';;;',
      'DATE;MEDICATION;DOSE (MG);SITE',
      '06.07.2026;bpc 157;0,25;l thigh',
      '',
      '13.07.2026;BPC-157 ;0,5;',
    ].join('\r\n');
    await importText(tracker, text);
    expect(doseLines(tracker)).toEqual([
      '2026-07-06 19:30 BPC-157 0.25 mg thigh-L',
      '2026-07-13 19:30 BPC-157 0.5 mg',
    ]);
  });
});

test.each([
  ['46027', '', '08:00'],
  ['46027.8125', '', '19:30'],
  ['2026-01-05T00:00:00Z', '', '08:00'],
  ['2026-01-05 00:00:00', '7:30 pm', '19:30'],
])('the date %s beside the time %j is 5 January at %s', async (date, time, expected) => {
  setTimeZone('America/Denver');
  await importText(tracker, lines('Date,Time,Peptide,Dose（mg）', `${date},${time},KPV,1`));
  expect(doseLines(tracker)).toEqual([`2026-01-05 ${expected} KPV 1 mg`]);
});

describe('what the file cannot tell', () => {
  const BARE = lines(
    'date,time,dosage,weight',
    '01/02/2026,06:15:00.250000,5,170.0',
    '08/02/2026,9:05 pm,5,168.4',
    '09/02/2026,,five,',
  );

  test('is asked, all at once, and then read as answered', async () => {
    const asked = previewOf(tracker, BARE);
    expect(asked.isAnswered).toBe(false);
    expect(titles(asked)).toEqual([
      'Which peptide are these doses of?',
      'What unit are the doses in?',
      'Which date is 01/02/2026?',
      'What unit are the weights in?',
    ]);
    const peptide = await tracker.peptide('Sample A');
    const answers = { peptide, 'dose-unit': 'mg', 'date-order': 'dayFirst', 'weight-unit': 'lb' };
    const plan = await importText(tracker, BARE, { answers });
    expect(doseLines(tracker)).toEqual([
      '2026-02-01 06:15 Sample A 5 mg',
      '2026-02-08 21:05 Sample A 5 mg',
    ]);
    expect(weights('lb')).toEqual(['2026-02-01 170 lb', '2026-02-08 168.4 lb']);
    expect(causes(plan)).toEqual(['4: “five”: Dose must be a number, in digits.']);
  });

  test('a missing unit is asked for each peptide', () => {
    const text = lines('Date,Peptide,Dose', '2026-01-05,KPV,250', '2026-01-05,Wegovy,1');
    expect(titles(previewOf(tracker, text))).toEqual([
      'What unit are the doses of KPV in?',
      'What unit are the doses of Semaglutide in?',
    ]);
  });

  test('a number that could be a thousand times another is asked about', async () => {
    const text = lines('Date;Peptide;Dose', '2026-01-05;KPV;1,500 mcg');
    const [{ code, choices }] = previewOf(tracker, text).questions;
    expect(choices.map(({ label }) => label)).toEqual(['1500 mcg', '1.5 mcg']);
    await importText(tracker, text, { answers: { [code]: choices[0].value } });
    expect(doseLines(tracker)).toEqual(['2026-01-05 08:00 KPV 1500 mcg']);
  });

  test('a blend’s dose says whether it is of the whole or of a part', async () => {
    await tracker.peptide('Duo', [
      { name: 'A', amount: '5' },
      { name: 'B', amount: '10' },
    ]);
    const text = lines('Date,Peptide,Dose', '2026-01-05,duo,1 mg');
    const [{ code, choices }] = previewOf(tracker, text).questions;
    expect(choices.map(({ label }) => label)).toEqual(['The whole blend', 'A', 'B']);
    await importText(tracker, text, { answers: { [code]: 1 } });
    expect(tracker.state.doseLogs.all()).toMatchObject([{ part: 1 }]);
  });

  test('an unknown name becomes a custom peptide, a known one, or is left out', async () => {
    const rows = ['Tirz', 'Aspirin', 'CJC-1295'].map((name) => `2026-01-05,${name},2 mg`);
    const text = lines('Date,Name,Dose', ...rows);
    const [tirz, aspirin] = previewOf(tracker, text).unknownNames;
    const answers = { [tirz.key]: 'library:tirzepatide', [aspirin.key]: 'leave-out' };
    await importText(tracker, text, { answers });
    expect(tracker.state.peptides.all()).toMatchObject([
      { name: 'CJC-1295', isCustom: true },
      { name: 'Tirzepatide', isCustom: false },
    ]);
  });

  test('the user can say what a column holds, also with no headings', async () => {
    const rematch = (match) =>
      withRole(withRole(withRole(match, 0, 'date'), 1, 'peptide'), 2, 'dose');
    await importText(tracker, lines('2026-01-05,KPV,1 mg', '2026-01-06,KPV,2 mg'), { rematch });
    expect(doseLines(tracker)).toEqual(['2026-01-05 08:00 KPV 1 mg', '2026-01-06 08:00 KPV 2 mg']);
  });
});

test.each([
  ['Date,Peptide,Dose', '2026-01-05,KPV,10 units', 'is a volume on a syringe'],
  ['Date,Peptide,Dose (units)', '2026-01-05,KPV,10', 'It must be in mcg, mg or IU'],
  ['Date,Peptide,Dose (mcg/kg)', '2026-01-05,KPV,10', 'It must be in mcg, mg or IU'],
  ['Date,Peptide,Dose,Unit', '2026-01-05,KPV,1 mg,mcg', 'is beside the unit'],
  ['Date,Peptide,Dose', '2026-01-05,KPV 5 mg,\n2026-01-06,KPV,0 mg', 'gives no dose'],
  ['Date,Peptide,Dose (mg),Note', '2026-01-05,KPV,2,5,', 'more cells than there are headings'],
  ['Date,Peptide,Dose', '2026-02-30,KPV,1 mg', 'is not a date'],
  ['Date,Peptide,Dose', '2027-01-07,KPV,1 mg', 'is in the future'],
  ['Date,Time,Peptide,Dose', '2026-01-05,25:00,KPV,1 mg', 'is not a time of day'],
  ['Date,Peptide,Dose,Skipped', '2026-01-05,KPV,1 mg,yes', 'not taken'],
  ['Date,Weight (kg)', '2026-01-05,12.5', 'from 20 to 400 kg'],
])('under %s, the row %s is not read', (headings, row, cause) => {
  const plan = previewOf(tracker, lines(headings, row));
  expect(plan.additions).toEqual({ doses: [], checkIns: [] });
  expect(plan.unread[0]).toEqual({ number: 2, cause: expect.stringContaining(cause) });
});

test.each([
  ['', 'no table'],
  ['Date,Dose', 'no rows under them'],
  ['PK\u0003\u0004\0\0', 'CSV UTF-8'],
  ['Date,Dose,Note\n2026-01-05,1 mg,"oops\n2026-01-06,1 mg,', 'Row 2 has a quotation mark'],
  [`Date,Dose\n${'2026-01-05,1\n'.repeat(MAX_ROWS + 2)}`, 'over 50,000 rows'],
])('a file that cannot be used is refused with its cause (%#)', (text, cause) => {
  expect(() => readSheet(text)).toThrow(cause);
});

test('a file over the size limit is refused unread', async () => {
  const file = { size: 10_000_001, text: jest.fn() };
  await expect(readSheetFile(file)).rejects.toThrow('over 10 MB');
  expect(file.text).not.toHaveBeenCalled();
});

describe('a file in Windows-1252', () => {
  const asRead = (...rows) => Buffer.from(lines(...rows), 'latin1').toString();

  test('keeps each row that its odd letters leave in no doubt, and lists the rest', async () => {
    const plan = await importText(
      tracker,
      asRead(
        'Date,Peptide,Dose,Note',
        '2026-01-05,Mounjaro®,2.5 mg,café',
        '2026-01-06,BPC-157,250 µg,',
        '2026-01-07,KPV,1½ mg,',
      ),
    );
    expect(plan.sheet.hasLostLetters).toBe(true);
    expect(doseLines(tracker)).toEqual(['2026-01-05 08:00 Tirzepatide 2.5 mg']);
    expect(notes()).toEqual(['caf\uFFFD']);
    expect(plan.unread.map(({ number }) => number)).toEqual([3, 4]);
  });

  test('is read by its column of units, though the first of them are lost', async () => {
    const lost = Array(25).fill('2026-01-05,KPV,250,µg');
    const plan = await importText(
      tracker,
      asRead('Date,Peptide,Dose,Unit', ...lost, '2026-01-06,KPV,1,mg'),
    );
    expect(doseLines(tracker)).toEqual(['2026-01-06 08:00 KPV 1 mg']);
    expect(plan.unread).toHaveLength(25);
  });

  test('is refused with the way out where the device will not read it', async () => {
    const file = { size: 100, text: () => Promise.reject(new Error('Unknown encoding')) };
    await expect(readSheetFile(file)).rejects.toThrow('Save it as “CSV UTF-8”');
  });
});

describe('beside the records that are there', () => {
  test('it leaves vials alone, and one Undo takes all of it back', async () => {
    const peptideId = await tracker.peptide('Tirzepatide');
    await tracker.vial('10 mg', { peptideId });
    const { badges, ...before } = contentsOf(tracker.state);
    await importText(tracker, DIARY);
    expect(tracker.state.vials.all()).toEqual(before.vials);
    expect(tracker.state.doseLogs.all()).toMatchObject([
      { peptideId, vialId: null },
      { peptideId },
    ]);
    await tracker.undo();
    expect(contentsOf(tracker.state)).toMatchObject(before);
  });

  test('a check-in keeps its values, and gains only what it lacks', async () => {
    await tracker.run(saveCheckIn, { date: '2026-08-01', weight: '90' });
    await tracker.run(saveCheckIn, { date: '2026-08-03', mood: 2 });
    await importText(tracker, DIARY);
    expect(tracker.state.wellnessEntries.all()).toMatchObject([
      { weightKg: '90' },
      { weightKg: '96.8', mood: 2 },
    ]);
  });

  test('the same file adds nothing, even after travel, an edit or a second press', async () => {
    const { read } = await importText(tracker, DIARY);
    await tracker.run(({ doseLogs }) => ({
      doseLogs: doseLogs.update(doseLogs.all()[0], { amount: '3' }),
    }));
    const before = contentsOf(tracker.state);
    await tracker.run(importRecords, { read });
    setTimeZone('Asia/Tokyo');
    await importText(tracker, DIARY);
    expect(contentsOf(tracker.state)).toEqual(before);
  });

  test('a dose that was also logged here is added once, and its neighbours are kept', async () => {
    const peptideId = await tracker.peptide();
    await tracker.log('250 mcg', { peptideId, takenAt: Date.parse('2027-01-04T08:10Z') });
    const rows = ['07:30', '08:10', '20:00'].map((time) => `2027-01-04 ${time},Sample A,0.25 mg`);
    await importText(tracker, lines('Date,Peptide,Dose', ...rows));
    expect(doseLines(tracker).map((line) => line.slice(11, 16))).toEqual([
      '07:30',
      '08:10',
      '20:00',
    ]);
  });

  test('doses from a file with no times are known in one that has them, and the reverse', async () => {
    const untimed = lines('Date,Peptide,Dose', '2026-01-05,KPV,1 mg', '2026-01-06,KPV,1 mg');
    const moments = ['05 20:15', '06 13:00', '06 21:00', '07 20:15'];
    const timed = lines('Date,Peptide,Dose', ...moments.map((at) => `2026-01-${at},KPV,1000 mcg`));
    await importText(tracker, untimed);
    await tracker.run(updateSettings, { usualTime: '06:00' });
    for (const text of [timed, timed, untimed]) await importText(tracker, text);
    expect(doseLines(tracker).map((line) => line.slice(8, 16))).toEqual([
      '05 08:00',
      '06 08:00',
      '06 21:00',
      '07 20:15',
    ]);
  });

  test('a morning’s file and an evening’s are both kept', async () => {
    for (const time of ['08:00', '20:00']) {
      await importText(tracker, lines('Date,Peptide,Dose', `2026-01-05 ${time},KPV,1 mg`));
    }
    expect(tracker.state.doseLogs.size).toBe(2);
  });

  test.each([
    ['08:30', '2027-01-06 08:40'],
    ['23:00', '2027-01-06'],
  ])('the reminder at %s is completed by a dose dated %s', async (time, date) => {
    const peptideId = await tracker.peptide();
    const schedule = { peptideId, dose: '1', unit: 'mg', scheduleType: 'daily', times: [time] };
    const { protocolId } = await tracker.run(saveProtocol, {
      ...schedule,
      startDate: '2027-01-06',
    });
    await importText(tracker, lines('Date,Peptide,Dose', `${date},Sample A,1 mg`));
    const [log] = tracker.state.doseLogs.all();
    expect(log).toMatchObject({ protocolId });
    expect(log.takenAt).toBeLessThanOrEqual(START);
    expect(tracker.state.reminders.between('2027-01-06', '2027-01-07')).toMatchObject([
      { status: 'completed', doseLogId: log.id },
      { status: 'pending' },
    ]);
  });
});
