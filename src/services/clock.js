import { AppState } from 'react-native';
import { MINUTE, startOfMinute } from '@/src/lib/time/days';

export const currentMinute = () => startOfMinute(Date.now());

/** Calls the listener as each minute starts, and when the app returns to the foreground. */
export function onTimePassing(listener) {
  let timer;
  const wait = () => {
    timer = setTimeout(strike, currentMinute() + MINUTE - Date.now());
  };
  function strike() {
    clearTimeout(timer);
    wait();
    listener();
  }
  const foreground = AppState.addEventListener('change', (next) => next === 'active' && strike());
  wait();
  return () => {
    clearTimeout(timer);
    foreground?.remove();
  };
}
