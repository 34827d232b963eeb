import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { MAX_POST } from '@/src/lib/community/forms';
import {
  discardDraft,
  loadDraft,
  newDraft,
  saveDraft,
  sendDraft,
} from '@/src/services/community/drafts';
import { dropPhoto, photoUri } from '@/src/services/community/photo-file';
import { photosDenied, pickPhoto } from '@/src/services/community/photo-picker';
import { useAttempt } from '../useAttempt';
import { Photo } from './Photo';

const DISCARD = {
  title: 'Discard this draft?',
  message: 'This cannot be undone.',
  action: 'Discard',
};

export function Composer({ user, onPosted }) {
  const attempt = useAttempt();
  const [draft, setDraft] = useState(null);
  const [denied, setDenied] = useState(false);
  const [sending, setSending] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    loadDraft(user.id).then(setDraft);
    photosDenied().then(setDenied, () => setDenied(true));
  }, [user.id]);

  if (!draft) return null;

  function change(fields) {
    setDraft((old) => ({ ...old, ...fields }));
    return saveDraft({ ...draft, ...fields }).catch(() =>
      setError('This draft could not be kept on the device.'),
    );
  }

  function startAgain() {
    setError(null);
    setDraft(newDraft(user.id));
  }

  async function togglePhoto() {
    if (draft.photo) dropPhoto(draft.photo);
    await change({ photo: draft.photo ? null : await pickPhoto() });
    setDenied(await photosDenied());
  }

  async function send() {
    if (!draft.text.trim()) return setError('Write something first.');
    setSending(true);
    // An unanswered post may have arrived, so it is locked: its retry would drop any edit.
    await change({ locked: true });
    try {
      await sendDraft(draft);
      startAgain();
      onPosted();
    } catch ({ offline, message }) {
      setError(offline ? 'Not sent. Your draft is kept on this device.' : message);
      if (!offline) await change({ locked: false });
    }
    return setSending(false);
  }

  const waiting = draft.locked && !sending;
  return (
    <Card>
      <TextField
        label="New post"
        multiline
        maxLength={MAX_POST}
        readOnly={draft.locked}
        value={draft.text}
        error={error}
        hint={waiting ? 'This draft is waiting to be sent.' : null}
        onChange={(text) => change({ text })}
      />
      {draft.photo ? <Photo source={{ uri: photoUri(draft.photo) }} label="Your photo" /> : null}
      <Row>
        {!draft.locked && (draft.photo || !denied) ? (
          <Button
            title={draft.photo ? 'Remove photo' : 'Add photo'}
            icon="image-outline"
            onPress={() => attempt(togglePhoto)}
          />
        ) : null}
        {waiting ? (
          <Button
            title="Discard"
            onPress={() => attempt(() => discardDraft().then(startAgain), DISCARD)}
          />
        ) : null}
        <Button
          title={waiting ? 'Retry post' : 'Post'}
          kind="primary"
          grow
          disabled={sending}
          onPress={send}
        />
      </Row>
    </Card>
  );
}
