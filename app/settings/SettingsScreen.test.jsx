import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { HOUR, MINUTE } from '@/src/lib/time/days';
import backupFile from '@/src/store/released/backup-v1.json';
import { answerAlert, dialogText, launchAsNewUser, openFromMenu, press, wait } from '@/test/phone';

// expo-file-system is the real package, on the file system in memory that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Picks a file as both phones do, by copying it into the cache. Answers the copy. */
async function choose(text) {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, 'copy.json');
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  await press('Restore from JSON');
  return copy;
}

async function restore() {
  const copy = await choose(JSON.stringify(backupFile));
  expect(dialogText()).toContain('7 doses, 5 vials, 5 protocols and 2 check-ins');
  await answerAlert('Replace my data');
  await screen.findByText('Restored');
  return copy;
}

async function exported() {
  await press('Export to JSON');
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(Date.parse(backupFile.exportedAt));
  await launchAsNewUser('Allow reminders');
  await openFromMenu('Settings');
});

test('a restored file is exported whole, and neither copy stays in the cache', async () => {
  const copy = await restore();
  expect(copy.exists).toBe(false);

  const file = await exported();
  expect(file.name).toBe('peptide-tracker-2027-01-06.json');
  await wait(MINUTE);
  const { doseLogs, vials, wellnessEntries, settings } = backupFile;
  expect(JSON.parse(await file.text())).toMatchObject({
    doseLogs,
    vials,
    wellnessEntries,
    settings,
  });
  expect(screen.getByText(/^Today at/)).toBeOnTheScreen();
  await wait(HOUR / 4);
  expect(file.exists).toBe(false);
});

test('a damaged file is refused with the cause, and its copy is removed', async () => {
  const copy = await choose(JSON.stringify(backupFile).slice(0, -9));
  expect(dialogText()).toContain('cut short');
  expect(copy.exists).toBe(false);
});

test('closing the picker says nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Restore from JSON');
  expect(getDocumentAsync).toHaveBeenCalled();
  expect(dialogText()).toBeNull();
});

test('a share sheet that fails says why, and counts as no export', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No app can open this file.'));
  await exported();
  expect(dialogText()).toBe('Not exported No app can open this file. OK');
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('deleting everything cancels the reminders and removes an export from the cache', async () => {
  await restore();
  await wait(MINUTE);
  expect(await getAllScheduledNotificationsAsync()).not.toEqual([]);
  const file = await exported();
  await press('Delete all local data');
  await answerAlert('Delete everything');
  await screen.findByText('Accept and continue');
  await wait(MINUTE);
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
  expect(file.exists).toBe(false);
});
