import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signInSchema } from '@/src/lib/community/forms';
import { signInWithEmail, signInWithGoogle } from '@/src/services/community/account';
import { checkHealth } from '@/src/services/community/api';
import { hasGoogle } from '@/src/services/community/google';
import { RemoteStatus } from './components/RemoteStatus';
import { useRemote } from './useRemote';

const MODES = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Join' },
];
const BLANK = { create: false, displayName: '', email: '', password: '' };
const RULES = 'No selling or sourcing, no medical advice, and no abuse.';

export function SignInScreen() {
  const health = useRemote(checkHealth);
  const form = useSchemaForm({ schema: signInSchema, defaultValues: BLANK });
  const [accepted, setAccepted] = useState(false);
  const [error, setError] = useState(null);
  const create = form.watch('create');

  async function enter(signIn, mayJoin) {
    if (mayJoin && !accepted) return setError('Accept the community rules first.');
    setError(null);
    return signIn().catch(({ message }) => setError(message));
  }
  const submit = form.handleSubmit((fields) => enter(() => signInWithEmail(fields), create));

  return (
    <Screen title="Community">
      {health.error ? <RemoteStatus remote={health} /> : null}
      <Card>
        <Text tone="muted">Members see your name and posts, never your email or your records.</Text>
        <FormField as={Segmented} form={form} name="create" label="Account" options={MODES} />
        {create ? <FormField as={TextField} form={form} name="displayName" label="Name" /> : null}
        <FormField
          as={TextField}
          form={form}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
        <FormField
          as={TextField}
          form={form}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete={create ? 'new-password' : 'current-password'}
        />
        {create || hasGoogle ? (
          <Toggle
            label="I accept the community rules"
            detail={RULES}
            value={accepted}
            onChange={setAccepted}
          />
        ) : null}
        <FieldError message={error} />
        <Button
          title={create ? 'Create account' : 'Sign in'}
          kind="primary"
          disabled={form.formState.isSubmitting}
          onPress={submit}
        />
        {hasGoogle ? (
          <Button
            title="Continue with Google"
            icon="logo-google"
            onPress={() => enter(signInWithGoogle, true)}
          />
        ) : null}
      </Card>
    </Screen>
  );
}
