import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useData, useStore } from '@/context/data';
import { discardExports } from '@/src/services/files';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { Navigator } from './navigation/Navigator';
import { NoticeScreen } from './onboarding/NoticeScreen';
import { PermissionScreen } from './onboarding/PermissionScreen';
import { useUpkeep } from './useUpkeep';

/** Opens the saved data, then shows onboarding or the app. */
export function Startup({ fontsSettled }) {
  const store = useStore();
  const accepted = useData((state) => Boolean(state.settings.disclaimerAcceptedAt));
  const [opened, setOpened] = useState(false);
  const [failure, setFailure] = useState(null);
  const [onboarding, setOnboarding] = useState(false);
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

  if (failure) throw failure;
  if (!ready) return null;
  if (!accepted && !onboarding) setOnboarding(true);
  if (!accepted) return <NoticeScreen />;
  return onboarding ? <PermissionScreen onDone={() => setOnboarding(false)} /> : <Navigator />;
}
