import { memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker } from '@/test/tracker';
import { restoreBackup } from '../actions/all-data';
import { deleteDose } from '../actions/doses';
import { readBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import backupFile from './backup-v1.json';
import storedValues from './store-v1.json';

// Both files hold one state in format version 1, with every column in use. They never change.
const now = Date.parse(backupFile.exportedAt);

const openStored = () =>
  openTracker({ storage: memoryStorage({ values: new Map(Object.entries(storedValues)) }), now });

async function restoreFile() {
  const tracker = await openTracker({ now });
  await tracker.run(restoreBackup, readBackup(JSON.stringify(backupFile)));
  return tracker.reopen();
}

describe.each([
  ['device store', openStored],
  ['backup file', restoreFile],
])('the %s of version 1', (_, open) => {
  test('keeps every field of every record', async () => {
    const { state } = await open();
    expect(JSON.parse(writeBackup(state, now))).toMatchObject(backupFile);
  });

  test('keeps what is left in each vial, and carries on from it', async () => {
    const tracker = await open();
    const stocks = () => tracker.state.vials.all().map(({ id }) => tracker.stock(id));
    expect(stocks().sort()).toEqual([
      '0 IU empty',
      '10 mg on_hand',
      '2 mg discarded',
      '66.5 mg in_use',
      '8813/1020 mg in_use',
    ]);
    await tracker.run(deleteDose, tracker.state.doseLogs.latest('amount', '40'));
    await tracker.run(deleteDose, tracker.state.doseLogs.latest('siteId', 'flank-L'));
    expect(stocks()).toEqual(expect.arrayContaining(['29 IU in_use', '9 mg in_use']));
  });
});

test('the device store and the backup file of version 1 give the same state', async () => {
  expect(contentsOf((await restoreFile()).state)).toEqual(contentsOf((await openStored()).state));
});
