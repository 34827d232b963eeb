import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LABEL_HEIGHT } from '@/constants/tokens';
import { useScreenForm } from '@/hooks/useScreenForm';
import { commentSchema } from '@/src/lib/community/forms';
import { createComment } from '@/src/services/community/api';
import { refreshPosts } from '../queries';

/** `unsent` holds the words and the last unanswered try, so that both outlast a new sign-in. */
export function CommentForm({ postId, unsent, onSent }) {
  const [schema] = useState(commentSchema);
  const { form } = useScreenForm({ schema, defaultValues: { text: '' } });

  useEffect(() => {
    if (unsent.text) form.setValue('text', unsent.text, { shouldDirty: true });
  }, [form, unsent]);

  async function send({ text }) {
    // The same words keep the same id, so that a retry never comments twice.
    if (unsent.tried?.text !== text) unsent.tried = { id: randomUUID(), text };
    const comment = unsent.tried;
    try {
      await createComment(postId, comment);
    } catch ({ message }) {
      form.setError('text', { message });
      return;
    }
    unsent.tried = null;
    if (form.getValues('text').trim() === text) {
      unsent.text = '';
      form.reset();
    }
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
          onChange={(text) => (unsent.text = text)}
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
