import { useAct } from '@/context/data';
import { keepOrCountOn } from '@/src/store/actions/protocols';

/** Gives a function for the rows of a new dose. It asks only about one a day or more off schedule. */
export function useCountOnOffer() {
  const act = useAct();
  return async (logs) => {
    for (const { id } of logs) await act(keepOrCountOn, { logId: id }, { done: 'Schedule moved' });
  };
}
