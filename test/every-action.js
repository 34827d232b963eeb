import { DAY } from '@/src/lib/time/days';
import { deleteAllData, restoreBackup } from '@/src/store/actions/all-data';
import { deleteDose } from '@/src/store/actions/doses';
import { adoptPeptide } from '@/src/store/actions/peptides';
import * as protocols from '@/src/store/actions/protocols';
import { skipReminder } from '@/src/store/actions/reminders';
import { acceptNotice } from '@/src/store/actions/settings';
import * as contents from '@/src/store/actions/vial-contents';
import { editVial } from '@/src/store/actions/vial-edit';
import * as vials from '@/src/store/actions/vials';
import { rateToday, saveCheckIn } from '@/src/store/actions/wellness';
import { readBackup } from '@/src/store/backup/read';
import backupFile from '@/src/store/released/backup-v1.json';
import { agreeing } from './agreeing';
import { START } from './tracker';

/** Gives a tracker something for every action to work on. */
export async function furnish(tracker) {
  const [vialId, otherId] = [await tracker.vial('5 mg'), await tracker.vial('10 mg')];
  await tracker.log('1 mg', { vialId, takenAt: START - 70 * DAY });
  const peptideId = tracker.state.vials.get(vialId).peptideId;
  const schedule = {
    peptideId,
    dose: '1',
    unit: 'mg',
    scheduleType: 'daily',
    times: ['09:00', '20:00'],
    startDate: '2027-01-06',
  };
  const { protocolId } = await tracker.run(protocols.saveProtocol, schedule);
  const { log } = await tracker.log('1 mg', { vialId });
  const undo = tracker.lastUndo;
  const { vialId: sealedId } = await tracker.run(vials.restockVial, { vialId, count: 1 });
  const topUp = await tracker.run(agreeing(contents.topUpVial), { vialId: otherId, addedMl: '1' });
  return { vialId, otherId, sealedId, topUp, log, undo, peptideId, protocolId, schedule };
}

const onVial =
  (action, input) =>
  (tracker, { vialId, peptideId }) =>
    tracker.run(agreeing(action), { vialId, peptideId, unit: 'mg', ...input });

const onProtocol =
  (action, input) =>
  (tracker, { protocolId, schedule }) =>
    tracker.run(agreeing(action), { ...schedule, id: protocolId, ...input });

export const EVERY_ACTION = {
  'edit a protocol': onProtocol(protocols.saveProtocol, { times: ['21:00'] }),
  'pause a protocol': onProtocol(protocols.pauseProtocol),
  'delete a protocol': onProtocol(protocols.deleteProtocol),
  'skip a reminder': (tracker) =>
    tracker.run(skipReminder, tracker.state.reminders.latest('date', '2027-01-06') ?? {}),
  'rate the day': (tracker) => tracker.run(rateToday, { mood: 4 }),
  'check in': (tracker) =>
    tracker.run(saveCheckIn, { date: '2026-12-31', weight: '180.4', weightUnit: 'lb' }),
  'accept the notice': (tracker) => tracker.run(acceptNotice, {}),
  'add a custom peptide': (tracker) => tracker.peptide('Sample B'),
  'adopt a bundled peptide': (tracker) => tracker.run(adoptPeptide, { libraryEntryId: 'kpv' }),
  'add a vial': (tracker) => tracker.vial('2 mg'),
  'restock a vial': onVial(vials.restockVial, { count: 3 }),
  'start a vial': (tracker, { sealedId }) =>
    tracker.run(agreeing(vials.startVial), { vialId: sealedId, opening: { concentration: '5' } }),
  'change an opening': onVial(vials.saveOpening, { opening: { concentration: '5' } }),
  'top up a vial': onVial(contents.topUpVial, { addedMl: '1' }),
  'remove a top-up': (tracker, { topUp }) =>
    tracker.run(contents.removeTopUp, { ...topUp, answers: { 'remove-top-up': true } }),
  'correct a vial': onVial(contents.correctVial, { left: '0' }),
  'edit a vial': onVial(editVial, { total: '6' }),
  'discard a vial': onVial(vials.discardVial),
  'delete a vial': onVial(vials.deleteVial),
  'log the last dose in a vial': (tracker, { vialId }) =>
    tracker.log('3 mg', { vialId, answers: { repeat: true, 'over-vial': true } }),
  'move a dose to another vial and month': (tracker, { log, otherId }) =>
    tracker.edit(log, { vialId: otherId, protocolId: null, takenAt: START - 40 * DAY }),
  'delete a dose': (tracker, { log }) => tracker.run(deleteDose, log),
  'undo a dose': (tracker, { undo }) => tracker.undo(undo),
  'restore a backup': (tracker) =>
    tracker.run(restoreBackup, readBackup(JSON.stringify(backupFile))),
  'delete everything': (tracker) => tracker.run(deleteAllData),
};
