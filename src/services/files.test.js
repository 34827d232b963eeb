import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardExports, saveFile, shareMadeFile } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(discardExports);

test('text is shared under its own type', async () => {
  await saveFile('doses.csv', 'Date,Dose', 'text/csv');
  expect(await sharedFile().text()).toBe('Date,Dose');
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/peptide-tracker-doses\.csv$/),
    {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    },
  );
});

test('a file that another module made leaves no copy once exports are discarded', async () => {
  const made = new File(Paths.cache, 'printed.pdf');
  made.write('%PDF');
  await shareMadeFile('summary.pdf', made.uri, 'application/pdf');
  expect(await sharedFile().text()).toBe('%PDF');
  discardExports();
  expect([made.exists, sharedFile().exists]).toEqual([false, false]);
});
