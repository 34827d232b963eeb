import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/** Runs `load` whenever the screen comes into view. Only the latest answer counts. */
export function useRemote(load) {
  const [state, setState] = useState({});
  const latest = useRef(0);
  const reload = useCallback(async () => {
    const turn = ++latest.current;
    setState(({ data }) => ({ data }));
    const outcome = await load().then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    if (turn === latest.current) setState((old) => ({ ...old, ...outcome }));
  }, [load]);
  useFocusEffect(useCallback(() => void reload(), [reload]));
  const update = (change) => setState((old) => ({ ...old, data: change(old.data) }));
  return { ...state, reload, update };
}
