import { createContext, useContext, useMemo, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { goAhead } from '@/src/lib/questions';

const DialogsContext = createContext(null);

/**
 * Gives three dialogs. `choose({title, message, choices, cancel?})` answers the chosen value, or
 * undefined for Cancel. `confirm({title, message, action, cancel?, destructive?})` answers true or
 * false. `inform({title, message})` only tells. A question about what to save is not asked here:
 * its action asks it, so that it holds by every route.
 */
export const useDialogs = () => useContext(DialogsContext);

export function DialogsProvider({ children }) {
  const [waiting, setWaiting] = useState([]);

  const dialogs = useMemo(() => {
    let count = 0;
    const choose = ({ title, message, choices, cancel = 'Cancel' }) =>
      new Promise((resolve) => {
        const key = ++count;
        const onAnswer = (answer) => {
          setWaiting((all) => all.filter((dialog) => dialog.key !== key));
          resolve(answer);
        };
        const content = { title, message, choices, cancel };
        setWaiting((all) => [...all, { key, content, onAnswer }]);
      });
    return {
      choose,
      confirm: async ({ action, destructive, ...content }) =>
        Boolean(await choose({ ...content, choices: goAhead(action, { destructive }) })),
      inform: (content) => choose({ ...content, choices: goAhead('OK'), cancel: null }),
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
