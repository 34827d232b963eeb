import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useAct, useData, useStore } from '@/context/data';
import { discardExports } from '@/src/services/files';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { updateSettings } from '@/src/store/actions/settings';
import { Navigator } from './navigation/Navigator';
import { NoticeScreen } from './onboarding/NoticeScreen';
import { PermissionScreen } from './onboarding/PermissionScreen';
import { useOffline } from './useOffline';
import { useUpkeep } from './useUpkeep';

/** Opens the saved data, then shows onboarding or the app. */
export function Startup({ fontsSettled }) {
  const store = useStore();
  const accepted = useData((state) => Boolean(state.settings.disclaimerAcceptedAt));
  const mustAsk = useData((state) => state.settings.mustAskForReminders);
  const act = useAct();
  const [opened, setOpened] = useState(false);
  const [failure, setFailure] = useState(null);
  const ready = opened && fontsSettled;

  useEffect(() => {
    store.open().then(() => setOpened(true), setFailure);
    return onOtherTabWrite(() => store.refresh().catch(setFailure));
  }, [store]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  useEffect(discardExports, []);
  useUpkeep(opened);
  useOffline({ ready, hasData: accepted });

  if (failure) throw failure;
  if (!ready) return null;
  if (!accepted) return <NoticeScreen />;
  if (!mustAsk) return <Navigator />;
  return <PermissionScreen onDone={() => act(updateSettings, { mustAskForReminders: false })} />;
}
