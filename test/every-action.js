import { Question } from '@/src/lib/questions';
import { addDays, DAY, dayOf, HOUR } from '@/src/lib/time/days';
import { deleteAllData, restoreBackup } from '@/src/store/actions/all-data';
import { fillInEarlierDoses } from '@/src/store/actions/backfill';
import { addBlendVial } from '@/src/store/actions/blends';
import { deleteDose, saveDose, saveInjection } from '@/src/store/actions/doses';
import { importRecords } from '@/src/store/actions/import';
import * as peptides from '@/src/store/actions/peptides';
import * as protocols from '@/src/store/actions/protocols';
import { skipReminder, snoozeReminder } from '@/src/store/actions/reminders';
import * as settings from '@/src/store/actions/settings';
import { undoChange } from '@/src/store/actions/undo';
import { upkeep } from '@/src/store/actions/upkeep';
import * as contents from '@/src/store/actions/vial-contents';
import { editVial } from '@/src/store/actions/vial-edit';
import * as vials from '@/src/store/actions/vials';
import { rateToday } from '@/src/store/actions/wellness';
import * as checkIns from '@/src/store/actions/wellness-dates';
import { readBackup } from '@/src/store/backup/read';
import backupFile from '@/src/store/released/backup-v1.json';
import { START } from './tracker';
import { previewOf } from './transfer';

/** The action as run by a user who takes the choice at this place in every question. */
const choosing = (action, place = 0) =>
  function run(state, input, now) {
    try {
      return action(state, input, now);
    } catch (error) {
      if (!(error instanceof Question) || error.code in (input.answers ?? {})) throw error;
      const { value } = error.choices.at(place % error.choices.length);
      return run(state, { ...input, answers: { ...input.answers, [error.code]: value } }, now);
    }
  };

const DAILY = { dose: '1', unit: 'mg', scheduleType: 'daily', times: ['09:00', '20:00'] };

/** Two protocols made on Monday: one whose second step starts today, and one taken two days late. */
async function furnishSchedules(tracker) {
  const save = async (name, fields) => {
    const input = { ...DAILY, times: ['09:00'], peptideId: await tracker.peptide(name), ...fields };
    await tracker.run(choosing(protocols.saveProtocol), input);
    return input.peptideId;
  };
  const steppedId = await save('Sample S', {
    laterSteps: [{ afterDays: 2, dose: '2', unit: 'mg' }],
  });
  const weeklyId = await save('Sample W', { scheduleType: 'weekly', weekdays: [1] });
  tracker.clock.now = START;
  await tracker.run(upkeep);
  const [{ id: protocolId }] = tracker.state.protocols.where('peptideId', steppedId);
  const today = tracker.state.reminders.where('date', dayOf(START));
  const { log } = await tracker.log('1 mg', { peptideId: weeklyId });
  return { reminderId: today.find((each) => each.protocolId === protocolId).id, lateLogId: log.id };
}

/** Gives a tracker something for every action to work on, and answers the ids of those things. */
export async function furnish(tracker) {
  const run = (action, input) => tracker.run(choosing(action), input);
  tracker.clock.now = START - 2 * DAY - HOUR;
  const [vialId, otherId] = [await tracker.vial('5 mg'), await tracker.vial('10 mg')];
  const { peptideId } = tracker.state.vials.get(vialId);
  const scheduled = await furnishSchedules(tracker);
  await tracker.log('1 mg', { vialId, takenAt: START - 70 * DAY });
  const schedule = { ...DAILY, peptideId, startDate: '2027-01-02' };
  const { protocolId } = await run(protocols.saveProtocol, schedule);
  const { protocolId: pausedId } = await run(protocols.saveProtocol, {
    ...schedule,
    times: ['15:00'],
  });
  await run(protocols.pauseProtocol, { id: pausedId });
  const { log } = await tracker.log('1 mg', { vialId });
  const undo = tracker.lastUndo;
  const { vialId: sealedId } = await run(vials.restockVial, { vialId, count: 1 });
  const { vialId: discardedId } = await run(vials.restockVial, { vialId: otherId, count: 1 });
  await run(vials.discardVial, { vialId: discardedId });
  await run(contents.topUpVial, { vialId: otherId, addedMl: '1' });
  await run(contents.loseLiquid, { vialId: otherId, lost: '0.1' });
  await run(rateToday, { energy: 2 });
  const unusedId = await tracker.peptide('Sample U');
  const entryId = tracker.state.wellnessEntries.all()[0].id;
  const vialIds = { vialId, otherId, sealedId, discardedId };
  return {
    ...vialIds,
    ...scheduled,
    log,
    undo,
    peptideId,
    unusedId,
    protocolId,
    pausedId,
    entryId,
  };
}

/** Runs an action on `input`, or on `input(furniture, tracker)`. The furniture may set a `choice`. */
const doing =
  (action, input = {}) =>
  (tracker, furniture = {}) =>
    tracker.run(
      choosing(action, furniture.choice),
      typeof input === 'function' ? input(furniture, tracker) : input,
    );

const onVial = (action, fields) =>
  doing(action, ({ vialId, peptideId }) => ({ vialId, peptideId, unit: 'mg', ...fields }));

const onEvent = (action, list) =>
  doing(action, ({ otherId }, { state }) => ({
    vialId: otherId,
    order: state.vials.get(otherId)?.[list].at(-1)?.order,
  }));

const onProtocol = (action, fields) =>
  doing(action, ({ protocolId, peptideId }) => ({
    ...DAILY,
    id: protocolId,
    peptideId,
    ...fields,
  }));

const logging = (amount, unit, fields) =>
  doing(saveDose, ({ vialId, peptideId }) => ({ vialId, peptideId, amount, unit, ...fields }));

const OPENING = { diluentMl: '3', concentration: '5/3', deadSpaceMl: '0.084' };
const PARTS = ['A', 'B'].map((name, index) => ({ name, amount: `${index + 1}` }));
const SHEET = 'Date,Peptide,Dose,Weight (kg)\n2026-11-02,Wegovy,1 mg,80';

export const EVERY_ACTION = {
  'add a custom peptide': doing(peptides.savePeptide, { name: 'Sample B' }),
  'adopt a bundled peptide': doing(peptides.adoptPeptide, { libraryEntryId: 'kpv' }),
  'remove a peptide': doing(peptides.removePeptide, ({ unusedId }) => ({ id: unusedId })),

  'add a vial': onVial(vials.addVials, { total: '5', opening: OPENING, lot: '2611', iuPerMg: '3' }),
  'add a liquid': onVial(vials.addVials, {
    form: 'liquid',
    total: '20',
    concentration: '10',
    statedUnit: 'mg',
    count: 2,
  }),
  'add a blend': onVial(addBlendVial, {
    blend: { name: 'Blend', parts: PARTS },
    total: '3',
    opening: OPENING,
  }),
  'restock a vial': onVial(vials.restockVial, { count: 3, printedExpiry: '2027-03-31' }),
  'start a vial': doing(vials.startVial, ({ sealedId }) => ({
    vialId: sealedId,
    opening: OPENING,
  })),
  'change an opening': onVial(vials.saveOpening, { opening: OPENING }),
  'top up a vial': onVial(contents.topUpVial, { addedMl: '0.5' }),
  'remove a top-up': onEvent(contents.removeTopUp, 'topUps'),
  'lose liquid': onVial(contents.loseLiquid, { lost: '1/7' }),
  'remove a loss': onEvent(contents.removeLoss, 'losses'),
  'correct a vial': onVial(contents.correctVial, { left: '0.4' }),
  'edit a vial': onVial(editVial, { total: '6' }),
  'discard a vial': onVial(vials.discardVial),
  'keep a vial': doing(vials.keepVial, ({ discardedId }) => ({ vialId: discardedId })),
  'delete a vial': onVial(vials.deleteVial),

  'log a dose': logging('250', 'mcg', { siteId: 'arm-L', note: 'café' }),
  'log a dose in IU': logging('1', 'IU', { iuPerMg: '3' }),
  'log more than is left': logging('3.5', 'mg'),
  'log two peptides in one syringe': doing(saveInjection, ({ peptideId, vialId, unusedId }) => ({
    doses: [
      { peptideId, vialId, amount: '100', unit: 'mcg' },
      { peptideId: unusedId, amount: '200', unit: 'mcg' },
    ],
  })),
  'move a dose to another vial and month': doing(saveDose, ({ log, otherId }, { clock }) => ({
    ...log,
    isEdit: true,
    vialId: otherId,
    protocolId: null,
    takenAt: clock.now - 40 * DAY,
  })),
  'delete a dose': doing(deleteDose, ({ log }) => log),
  undo: (tracker, { undo }) => tracker.run(undoChange, undo),

  'add a course that ends': doing(
    protocols.saveProtocol,
    ({ unusedId, protocolId }, { clock }) => ({
      ...DAILY,
      peptideId: unusedId,
      course: { weeksOn: 1, weeksOff: 1 },
      endDate: addDays(dayOf(clock.now), 20),
      sharesWith: [protocolId],
    }),
  ),
  'edit a protocol': onProtocol(protocols.saveProtocol, { dose: '2', times: ['21:00'] }),
  'pause a protocol': onProtocol(protocols.pauseProtocol),
  'resume a protocol': doing(protocols.resumeProtocol, ({ pausedId }) => ({ id: pausedId })),
  'end a protocol': onProtocol(protocols.endProtocol),
  'delete a protocol': onProtocol(protocols.deleteProtocol),
  'stay on a step': doing(protocols.stayOnStep, ({ reminderId }) => ({ reminderId })),
  'count on from a late dose': doing(protocols.keepOrCountOn, ({ lateLogId }) => ({
    logId: lateLogId,
    answers: { 'count-on': 'count-on' },
  })),
  'skip a reminder': doing(skipReminder, ({ reminderId }) => ({ id: reminderId })),
  'snooze a reminder': doing(snoozeReminder, ({ reminderId }) => ({ id: reminderId })),
  'fill in an earlier dose': doing(fillInEarlierDoses, ({ protocolId }) => ({
    protocolId,
    keys: ['2027-01-03 09:00'],
  })),

  'rate the day': doing(rateToday, { mood: 4 }),
  'check in': doing(checkIns.saveCheckInEdits, {
    date: '2026-12-31',
    edits: [{ date: '2026-12-31', name: 'weight', value: { text: '180.4', unit: 'lb' } }],
  }),
  'move a check-in': doing(checkIns.moveCheckIn, ({ entryId }) => ({
    id: entryId,
    date: '2026-12-31',
  })),
  'delete a check-in': doing(checkIns.deleteCheckIn, ({ entryId }) => ({ id: entryId })),
  'import a spreadsheet': doing(importRecords, (_, tracker) => ({
    read: previewOf(tracker, SHEET).read,
  })),

  'accept the notice': doing(settings.acceptNotice),
  'remember a syringe': onVial(settings.rememberSyringe, { syringeId: 'u100-0.5ml' }),
  'leave a site out': doing(settings.setSiteSuggested, { siteId: 'arm-L', suggested: false }),
  'restore a backup': doing(restoreBackup, () => readBackup(JSON.stringify(backupFile))),
  'delete everything': doing(deleteAllData),
};
