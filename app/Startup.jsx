import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAct, useData } from '@/context/data';
import { discardExports } from '@/src/services/files';
import { updateSettings } from '@/src/store/actions/settings';
import { Navigator } from './navigation/Navigator';
import { NoticeScreen } from './onboarding/NoticeScreen';
import { PermissionScreen } from './onboarding/PermissionScreen';
import { Recovery } from './recovery/Recovery';
import { useOpenStore } from './recovery/useOpenStore';
import { useOffline } from './useOffline';
import { useUpkeep } from './useUpkeep';

/** Opens the saved data, then shows onboarding or the app. */
export function Startup({ fontsSettled }) {
  const accepted = useData((state) => Boolean(state.settings.disclaimerAcceptedAt));
  const mustAsk = useData((state) => state.settings.mustAskForReminders);
  const act = useAct();
  const { opened, failure, retry } = useOpenStore();
  const ready = opened && fontsSettled;

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  useEffect(discardExports, []);
  useUpkeep(opened);
  // The worker also runs after a failure, since the cure for data from a newer version is an update.
  useOffline({ ready: ready || Boolean(failure), hasData: accepted });

  if (failure) return <Recovery error={failure} onRetry={retry} />;
  if (!ready) return null;
  if (!accepted) return <NoticeScreen />;
  if (!mustAsk) return <Navigator />;
  return <PermissionScreen onDone={() => act(updateSettings, { mustAskForReminders: false })} />;
}
