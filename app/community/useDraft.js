import { useCallback, useEffect, useRef, useState } from 'react';
import { postSchema } from '@/src/lib/community/forms';
import {
  isBlank,
  loadDraft,
  saveDraft,
  sendDraft,
  sendUnderWay,
  settleDraft,
} from '@/src/services/community/drafts';
import { dropPhoto } from '@/src/services/community/photo-file';
import { refreshCommunity } from './queries';

const EDIT_NOT_POSTED = 'Your earlier version was posted after all. This edit was not.';

/**
 * The member's unsent post, kept on the device at every change. It is null while loading. `posts`
 * are the feed's, where a post whose answer was lost shows that it arrived.
 */
export function useDraft(authorId, posts) {
  const [draft, setDraft] = useState(null);
  const [sending, setSending] = useState(false);
  const [error, setError] = useState(null);
  const settledId = useRef(null);

  const follow = useCallback(async (outcome) => {
    setError(null);
    setSending(true);
    try {
      const next = await outcome;
      setDraft(next);
      if (!isBlank(next)) setError(EDIT_NOT_POSTED);
      refreshCommunity();
    } catch ({ offline, message }) {
      if (!offline) setError(message);
    }
    setSending(false);
  }, []);

  useEffect(() => {
    const outcome = sendUnderWay(authorId);
    loadDraft(authorId).then((stored) => {
      setDraft(stored);
      if (outcome) follow(outcome);
    });
  }, [authorId, follow]);

  const arrived = draft?.failed && posts?.find(({ id }) => id === draft.id);
  useEffect(() => {
    if (!arrived || sending || settledId.current === arrived.id) return;
    settledId.current = arrived.id;
    follow(settleDraft(draft, arrived));
  }, [arrived, sending, draft, follow]);

  function change(fields) {
    setError(null);
    setDraft((old) => ({ ...old, ...fields }));
    return saveDraft({ ...draft, ...fields }).catch(() =>
      setError('This draft could not be kept on the device.'),
    );
  }

  async function setPhoto(photo) {
    await change({ photo, photoChanged: draft.failed });
    if (draft.photo) dropPhoto(draft.photo);
  }

  async function checkAndSend() {
    postSchema().validateSync({ text: draft.text, photoPath: draft.photo && 'attached' });
    // Until an answer comes it counts as failed, also if the app is closed meanwhile.
    await change({ failed: true });
    return sendDraft(draft);
  }

  return {
    draft,
    sending,
    error,
    isWaiting: Boolean(draft?.failed) && !isBlank(draft) && !sending && !arrived,
    setText: (text) => change({ text }),
    setPhoto,
    send: () => follow(checkAndSend()),
  };
}
