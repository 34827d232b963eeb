import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { communityCache, CommunityProvider, useSession } from '@/context/community';
import { useToast } from '@/context/toast';
import { summariseReplies } from '@/src/lib/community/replies';
import { onTimePassing } from '@/src/services/clock';
import { resumeSession } from '@/src/services/community/account';
import { revokeOldTokens } from '@/src/services/community/old-tokens';
import { onSessionChange, reloadSession } from '@/src/services/community/session';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { showAlert } from '@/src/services/push/alerts';
import { refreshPosts, useReplies } from './queries';

const ASK_EVERY_MS = 10_000;

/** Announces each waiting reply once while the app runs, unless the system has shown it. */
function Announcer() {
  const replies = useReplies({ refetchInterval: ASK_EVERY_MS, refetchIntervalInBackground: true });
  const knownIds = useRef(new Set());
  const navigation = useNavigation();
  const toast = useToast();

  useEffect(() => {
    const arrivals = replies.filter(({ id }) => !knownIds.current.has(id));
    if (arrivals.length === 0) return;
    arrivals.forEach(({ id }) => knownIds.current.add(id));
    refreshPosts();
    const news = arrivals.filter(({ wasShown }) => !wasShown);
    if (news.length === 0) return;
    if (AppState.currentState === 'background') {
      news.forEach(({ postId, ...alert }) => showAlert({ ...alert, data: { postId } }));
      return;
    }
    const [{ postId, text }] = summariseReplies(news);
    const onPress = () => navigation.push('Post', { postId });
    // A toast that is showing may hold a dose's Undo, so it stays. The feed lists every reply.
    toast((showing) => showing ?? { text, action: { title: 'Open', onPress } });
  }, [replies, navigation, toast]);

  return null;
}

/** The community's one part outside its screens. Signed out, it asks the backend for nothing. */
export function ReplyListener() {
  const session = useSession();
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    const forget = () => communityCache().clear();
    const stops = [
      onSessionChange(forget),
      onOtherTabWrite(reloadSession),
      onTimePassing(revokeOldTokens),
      forget,
    ];
    resumeSession().then(() => setLoaded(true));
    return () => stops.forEach((stop) => stop());
  }, []);

  return isLoaded && session ? (
    <CommunityProvider key={session.token}>
      <Announcer />
    </CommunityProvider>
  ) : null;
}
