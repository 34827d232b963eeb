import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LABEL_HEIGHT } from '@/constants/tokens';
import { useScreenForm } from '@/hooks/useScreenForm';
import { commentSchema } from '@/src/lib/community/forms';
import { createComment } from '@/src/services/community/api';
import { didSessionExpire } from '@/src/services/community/session';
import { newUuid } from '@/src/services/uuid';
import { refreshPosts } from '../queries';

// Sign in takes the form's place when a session expires. What the form held waits here meanwhile.
const interrupted = new Map();

export function CommentForm({ postId, authorId, onSent }) {
  const [schema] = useState(commentSchema);
  const { form } = useScreenForm({ schema, defaultValues: { text: '' } });
  const unanswered = useRef(null);

  useEffect(() => {
    const key = `${authorId} ${postId}`;
    const held = interrupted.get(key);
    interrupted.delete(key);
    if (held) {
      form.setValue('text', held.text, { shouldDirty: true });
      unanswered.current = held.unanswered;
    }
    return () => {
      if (!didSessionExpire()) return;
      interrupted.set(key, { text: form.getValues('text'), unanswered: unanswered.current });
    };
  }, [form, authorId, postId]);

  async function send({ text }) {
    // The same words keep the same id, so that a retry never comments twice.
    if (unanswered.current?.text !== text) unanswered.current = { id: newUuid(), text };
    const comment = unanswered.current;
    try {
      await createComment(postId, comment);
    } catch ({ message }) {
      form.setError('text', { message });
      return;
    }
    unanswered.current = null;
    if (form.getValues('text').trim() === text) form.reset();
    onSent(comment.id);
    refreshPosts();
  }

  return (
    <Row nowrap style={styles.row}>
      <Column grow>
        <FormField
          as={TextField}
          form={form}
          name="text"
          label="Comment"
          returnKeyType="send"
          onSubmitEditing={form.handleSubmit(send)}
        />
      </Column>
      <Button
        icon="send"
        label="Send comment"
        kind="primary"
        style={styles.send}
        onPress={form.handleSubmit(send)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  send: { marginTop: FIELD_LABEL_HEIGHT },
});
