import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/context/community';
import { useToast } from '@/context/toast';
import { summariseReplies } from '@/src/lib/community/replies';
import { fetchPushes, registerDevice } from '@/src/services/community/api';
import { showAlert } from '@/src/services/push/alerts';
import { pushService } from '@/src/services/push/service';
import { useCommunityCache } from './queries';

const COLLECT_EVERY_MS = 10_000;

/** Shows a member's pushes while the app runs. Signed out, it makes no network call. */
export function usePushes() {
  const session = useSession();
  const { addReplies } = useCommunityCache();
  const navigation = useNavigation();
  const toast = useToast();

  useEffect(() => {
    if (!session) return undefined;
    let token;
    let stopped = false;

    function announce(pushes) {
      if (AppState.currentState === 'background') {
        pushes.forEach(({ postId, ...alert }) => showAlert({ ...alert, data: { postId } }));
        return;
      }
      const [{ postId, text }] = summariseReplies([...pushes].reverse());
      const onPress = () => navigation.push('Post', { postId });
      // A toast that is showing may hold a dose's Undo, so it stays. The feed lists every reply.
      toast((showing) => showing ?? { text, action: { title: 'Open', onPress } });
    }

    async function collect() {
      if (!token) {
        const device = await pushService.register();
        await registerDevice(device);
        token = device.token;
      }
      const { pushes } = await fetchPushes(token);
      if (stopped || pushes.length === 0) return;
      addReplies(pushes);
      announce(pushes);
    }

    // Community works without pushes, and the next round tries again.
    const round = () => collect().catch(() => {});
    round();
    const timer = setInterval(round, COLLECT_EVERY_MS);
    return () => {
      stopped = true;
      clearInterval(timer);
    };
  }, [session, addReplies, navigation, toast]);
}
