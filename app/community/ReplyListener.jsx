import { useEffect } from 'react';
import { communityCache } from '@/context/community';
import { loadSession, onSessionChange, reloadSession } from '@/src/services/community/session';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { usePushes } from './usePushes';

/** The community's one part outside its screens. It loads the session and announces replies. */
export function ReplyListener() {
  useEffect(() => {
    const forget = () => communityCache().clear();
    const stops = [onSessionChange(forget), onOtherTabWrite(reloadSession), forget];
    loadSession();
    return () => stops.forEach((stop) => stop());
  }, []);

  usePushes();
  return null;
}
