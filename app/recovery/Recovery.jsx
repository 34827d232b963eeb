import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { DamagedData } from '@/src/store/errors';
import { DamageScreen } from './DamageScreen';
import { ErrorScreen } from './ErrorScreen';

/** Takes the place of the app after an `error`, until `onRetry` starts it again. */
export function Recovery({ error, onRetry }) {
  // Looking into damage can itself fail, or find that a newer version wrote the data.
  const [cause, setCause] = useState(error);

  useEffect(() => {
    hideSplash();
  }, []);

  return cause instanceof DamagedData ? (
    <DamageScreen onRepaired={onRetry} onFailure={setCause} />
  ) : (
    <ErrorScreen error={cause} onRetry={onRetry} />
  );
}
