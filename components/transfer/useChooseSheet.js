import { useDialogs } from '@/context/dialogs';
import { readSheetFile } from '@/src/lib/transfer/sheet';
import { readChosenFile } from '@/src/services/files';

/** Gives a function that asks for a CSV file, and answers its sheet, or null having said why not. */
export function useChooseSheet() {
  const { inform } = useDialogs();
  return async () => {
    try {
      return await readChosenFile(readSheetFile);
    } catch (error) {
      inform({
        title: 'This file cannot be used',
        message: `${error.message} Nothing was changed.`,
      });
      return null;
    }
  };
}
