import { useStore } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { saveFile } from '@/src/services/files';

export const EXPORT_AS_IT_IS = 'Export the data as it is';

/** Gives a function that exports storage untouched, for when it cannot be read. */
export function useExportAsItIs() {
  const store = useStore();
  const { inform } = useDialogs();
  return async () => {
    try {
      await saveFile('rescue.json', JSON.stringify(await store.dump()));
    } catch (error) {
      inform({ title: 'Not exported', message: error.message });
    }
  };
}
