import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { photoUri } from '@/src/services/community/photo-file';
import { useDraft } from '../useDraft';
import { Photo } from './Photo';
import { PhotoButtons } from './PhotoButtons';

export function Composer({ user, posts }) {
  const { draft, sending, error, isWaiting, setText, setPhoto, send } = useDraft(user.id, posts);
  if (!draft) return null;

  return (
    <Card>
      <TextField
        label="New post"
        multiline
        readOnly={sending}
        value={draft.text}
        error={error}
        onChange={setText}
      />
      {draft.photo ? <Photo source={{ uri: photoUri(draft.photo) }} label="Your photo" /> : null}
      {isWaiting ? (
        <Notice role="alert" text="Not sent. Your draft is kept on this device." />
      ) : null}
      <Row>
        {draft.photo ? (
          <Button title="Remove photo" disabled={sending} onPress={() => setPhoto(null)} />
        ) : (
          <PhotoButtons disabled={sending} onPick={setPhoto} />
        )}
        <Button
          title={isWaiting ? 'Retry post' : 'Post'}
          kind="primary"
          grow
          disabled={sending}
          onPress={send}
        />
      </Row>
    </Card>
  );
}
