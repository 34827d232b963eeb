import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LABEL_HEIGHT } from '@/constants/tokens';
import { useScreenForm } from '@/hooks/useScreenForm';
import { commentSchema } from '@/src/lib/community/forms';
import { createComment } from '@/src/services/community/api';
import { useCommunityCache } from '../queries';

export function CommentForm({ postId }) {
  const { refresh } = useCommunityCache();
  const unanswered = useRef(null);
  const [schema] = useState(commentSchema);
  const { form } = useScreenForm({ schema, defaultValues: { text: '' } });

  async function send({ text }) {
    // The same words keep the same id, so that a retry never comments twice.
    if (unanswered.current?.text !== text) unanswered.current = { id: randomUUID(), text };
    try {
      await createComment(postId, unanswered.current);
    } catch ({ message }) {
      form.setError('text', { message });
      return;
    }
    unanswered.current = null;
    if (form.getValues('text').trim() === text) form.reset();
    refresh();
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
