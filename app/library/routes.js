import { LibraryEntryScreen } from './LibraryEntryScreen';
import { LibraryScreen } from './LibraryScreen';

export const routes = {
  Library: { screen: LibraryScreen, path: 'library' },
  LibraryEntry: { screen: LibraryEntryScreen, path: 'library/:entryId' },
};
