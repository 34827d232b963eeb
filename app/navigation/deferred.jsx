import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePalette } from '@/context/palette';

// Long enough for Today to be drawn, and shorter than anyone takes to choose what to press.
const AFTER_START_MS = 100;

let later = null;

/** Gives [the exports of later.js or null, a function to try again if loading them failed]. */
function useLater(delayMs = 0) {
  const [{ loaded, hasFailed }, setProgress] = useState({ loaded: later });
  useEffect(() => {
    if (loaded || hasFailed) return undefined;
    const load = () =>
      import('./later').then(
        (all) => setProgress({ loaded: (later = all) }),
        () => setProgress({ hasFailed: true }),
      );
    const timer = setTimeout(load, delayMs);
    return () => clearTimeout(timer);
  }, [loaded, hasFailed, delayMs]);
  return [loaded, hasFailed ? () => setProgress({}) : null];
}

// Not React.lazy, which holds a screen back for 300 ms once it has shown a fallback.
export function deferredScreen(name) {
  return function DeferredScreen(props) {
    const [loaded, retry] = useLater();
    const Loaded = loaded?.[name];
    if (Loaded) return <Loaded {...props} />;
    return retry ? (
      <Screen title="Not loaded">
        <EmptyState
          icon="cloud-offline-outline"
          title="This screen could not be loaded"
          text="The app needs a connection once, to store all of itself. Your records are safe."
          action={{ title: 'Try again', onPress: retry }}
        />
      </Screen>
    ) : (
      <View role="main" style={styles.waiting}>
        <ActivityIndicator aria-label="Loading" size="large" />
      </View>
    );
  };
}

/** Loads the rest of the app once it has started, and then listens for the community's replies. */
export function AfterStart() {
  const [loaded] = useLater(AFTER_START_MS);
  const palette = usePalette();
  useEffect(() => loaded?.warmUp(loaded, palette), [loaded, palette]);
  return loaded ? <loaded.ReplyListener /> : null;
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });
