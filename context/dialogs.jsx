import { createContext, useContext, useMemo, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';

const DialogsContext = createContext(null);

/**
 * Gives `confirm({title, message, action, cancel?, destructive?})`, which answers true or false,
 * and `inform({title, message})`.
 */
export const useDialogs = () => useContext(DialogsContext);

export function DialogsProvider({ children }) {
  const [waiting, setWaiting] = useState([]);

  const dialogs = useMemo(() => {
    let count = 0;
    const show = (content) =>
      new Promise((resolve) => {
        const key = ++count;
        const onAnswer = (answer) => {
          setWaiting((all) => all.filter((dialog) => dialog.key !== key));
          resolve(answer);
        };
        setWaiting((all) => [...all, { key, content, onAnswer }]);
      });
    return {
      confirm: (content) => show({ cancel: 'Cancel', ...content }),
      inform: (content) => show({ action: 'OK', ...content }),
    };
  }, []);

  const [first] = waiting;
  return (
    <DialogsContext value={dialogs}>
      {children}
      {first ? <Dialog key={first.key} {...first.content} onAnswer={first.onAnswer} /> : null}
    </DialogsContext>
  );
}
