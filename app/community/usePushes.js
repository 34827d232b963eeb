import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useToast } from '@/context/toast';
import { loadSession } from '@/src/services/community/session';
import { pushService } from '@/src/services/push/service';
import { useSession } from './useSession';

const COLLECT_EVERY_MS = 10_000;

/** Shows a member's pushes while the app is open. Signed out, it makes no network call. */
export function usePushes() {
  const session = useSession();
  const navigation = useNavigation();
  const toast = useToast();

  useEffect(() => void loadSession(), []);

  useEffect(() => {
    if (!session) return undefined;
    let token;
    async function collect() {
      if (AppState.currentState === 'background') return;
      token ??= await pushService.register();
      const push = (await pushService.collect(token)).at(-1);
      if (!push) return;
      const onPress = () => navigation.push('Post', { postId: push.postId });
      toast({ text: `${push.title}: ${push.body}`, action: { title: 'Open', onPress } });
    }
    // Community works without pushes, and the next round tries again.
    const round = () => collect().catch(() => {});
    round();
    const timer = setInterval(round, COLLECT_EVERY_MS);
    return () => clearInterval(timer);
  }, [session, navigation, toast]);
}
