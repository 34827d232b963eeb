import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { dialogText, launchAsNewUser, openFromMenu, press, wait } from '@/test/phone';

// expo-file-system is the real package, on the file system in memory that it ships for Jest.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

/** Both phones hand over a picked or a printed file as a copy in the cache. */
function inCache(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

let picked;

beforeEach(async () => {
  jest.clearAllMocks();
  await launchAsNewUser();
  await openFromMenu('Settings');
  picked = inCache('picked.csv', 'Date,Shot,Weight (kg)\n2026-12-28,Wegovy 0.25 mg,88');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  await press('Import from CSV');
  await wait();
  await press('Add to my records');
  await wait();
});

test('a picked file is imported, its copy removed, and the doses shared as CSV', async () => {
  await screen.findByText('Imported 1 dose and 1 weight');
  expect(picked.exists).toBe(false);
  await press('Export to CSV');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toContain('2026-12-28,08:00:00,Semaglutide,0.25,mg');
});

test('the summary is shared as a PDF, with no second copy left in the cache', async () => {
  const printed = inCache('printed.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
  await press('Summary for a clinician');
  await press('Share as PDF');
  expect(printToFileAsync.mock.lastCall[0].html).toContain('Semaglutide');
  expect(shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/summary-2027-01-06\.pdf$/),
    { mimeType: 'application/pdf' },
  ]);
  expect(printed.exists).toBe(false);
});

test('closing the print dialog is no failure, and a failure is told', async () => {
  const rejectWith = (code, message) =>
    printAsync.mockRejectedValue(Object.assign(new Error(message), { code }));
  await press('Summary for a clinician');
  rejectWith('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  await press('Print');
  expect(dialogText()).toBeNull();
  rejectWith('ERR_PRINTING_JOB_FAILED', 'The printer is offline');
  await press('Print');
  expect(dialogText()).toContain('The printer is offline');
});
