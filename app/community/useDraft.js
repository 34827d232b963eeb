import { useEffect, useState } from 'react';
import { postSchema } from '@/src/lib/community/forms';
import { loadDraft, saveDraft, sendDraft } from '@/src/services/community/drafts';
import { dropPhoto } from '@/src/services/community/photo-file';
import { useCommunityCache } from './queries';

/** The member's unsent post, kept on the device at every change. It is null while loading. */
export function useDraft(authorId) {
  const { refresh } = useCommunityCache();
  const [draft, setDraft] = useState(null);
  const [sending, setSending] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => void loadDraft(authorId).then(setDraft), [authorId]);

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

  async function send() {
    setError(null);
    setSending(true);
    try {
      postSchema().validateSync({ text: draft.text });
      // Until an answer comes it counts as failed, also if the app is closed meanwhile.
      await change({ failed: true });
      const next = await sendDraft(draft);
      setDraft(next);
      if (next.text) setError('Your earlier version was posted after all. This edit was not.');
      refresh();
    } catch ({ offline, message }) {
      if (!offline) setError(message);
    }
    setSending(false);
  }

  return { draft, sending, error, setText: (text) => change({ text }), setPhoto, send };
}
