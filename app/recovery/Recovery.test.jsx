import { screen } from '@testing-library/react-native';
import { storage } from '@/src/services/storage';
import backupFile from '@/src/store/released/backup-v1-in-use.json';
import storedValues from '@/src/store/released/store-v1-in-use.json';
import { launch, press, relaunch, wait } from '@/test/phone';

const keyWith = async (part) => (await storage.getAllKeys()).find((key) => key.includes(part));

beforeEach(async () => {
  jest.setSystemTime(Date.parse(backupFile.exportedAt));
  await storage.multiSet(Object.entries(storedValues));
  await launch();
  await screen.findByText('Log a dose');
  await wait(1000);
});

test('a lost page is named, and Continue opens the rest for good', async () => {
  await storage.removeItem(await keyWith('doseLogs/2026-12'));
  await relaunch();
  await screen.findByText('38 doses from December 2026');
  await press('Continue');
  await screen.findByText('Log a dose');
  await relaunch();
  await wait(1000);
  expect(screen.getByText('Log a dose')).toBeOnTheScreen();
});

test('a changed digit is found though no screen has read its page', async () => {
  const key = await keyWith('wellnessEntries/2026');
  await storage.setItem(key, (await storage.getItem(key)).replace('2026-12-14', '2026-12-15'));
  await relaunch();
  await wait(1000);
  expect(await screen.findByText('3 check-ins from 2026')).toBeOnTheScreen();
});
