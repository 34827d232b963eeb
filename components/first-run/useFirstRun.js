import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from '@/context/data';
import { firstRunStep } from '@/src/lib/today/first-run';

const ROUTES = { dose: 'Log', reminder: 'FirstReminder' };

/**
 * The first run leads through the app's ordinary forms, so that it keeps all their checks. On that
 * path, `exit` replaces a form that has saved with the next step. Off it, `exit` is undefined.
 */
export function useFirstRun() {
  const navigation = useNavigation();
  const store = useStore();
  const isFirstRun = Boolean(useRoute().params?.firstRun);

  function exit() {
    const next = ROUTES[firstRunStep(store.getState())];
    if (next) navigation.replace(next, { firstRun: true });
    else navigation.goBack();
  }

  return { isFirstRun, exit: isFirstRun ? exit : undefined };
}
