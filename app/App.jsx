import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '@/constants/font-files';
import { palettes } from '@/constants/palettes';
import { StoreContext } from '@/context/data';
import { DialogsProvider } from '@/context/dialogs';
import { PaletteContext } from '@/context/palette';
import { ToastProvider } from '@/context/toast';
import { adoptHabits } from '@/src/lib/time/habits';
import { deviceHabits } from '@/src/services/habits';
import { claimRevision } from '@/src/services/other-tabs';
import { storage } from '@/src/services/storage';
import { createStore } from '@/src/store/store';
import { ErrorBoundary } from './recovery/ErrorBoundary';
import { Startup } from './Startup';

preventAutoHideAsync();
adoptHabits(deviceHabits());

export function App() {
  const [store] = useState(() => createStore({ storage, claimRevision }));
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;

  return (
    <SafeAreaProvider>
      <PaletteContext value={palette}>
        <StoreContext value={store}>
          <DialogsProvider>
            <ToastProvider>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <Startup fontsSettled={fontsLoaded || Boolean(fontError)} />
              </ErrorBoundary>
            </ToastProvider>
          </DialogsProvider>
        </StoreContext>
      </PaletteContext>
    </SafeAreaProvider>
  );
}
