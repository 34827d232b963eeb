import { useDialogs } from '@/context/dialogs';
import { readChosenFile } from '@/src/services/files';

/** Gives a function that asks for a file, and answers `read(file)`, or null having said why not. */
export function useChooseFile(read) {
  const { inform } = useDialogs();
  return async () => {
    try {
      return await readChosenFile(read);
    } catch (error) {
      inform({
        title: 'This file cannot be used',
        message: `${error.message} Nothing was changed.`,
      });
      return null;
    }
  };
}
