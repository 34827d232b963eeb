import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RemoteStatus } from '@/components/RemoteStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useDialogs } from '@/context/dialogs';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signInSchema } from '@/src/lib/community/forms';
import { checkHealth } from '@/src/services/community/api';
import { SESSION_EXPIRED } from '@/src/services/community/client';
import { finishGoogleSignIn } from '@/src/services/community/google';
import { didSessionExpire } from '@/src/services/community/session';
import { signInWithEmail, signInWithGoogle } from '@/src/services/community/sign-in';

const MODES = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Join' },
];
const BLANK = { create: false, displayName: '', email: '', password: '', accepted: false };
const RULES = {
  title: 'Community rules',
  message: 'No selling or sourcing, no medical advice, and no abuse.',
  action: 'Accept the rules',
};

export function SignInScreen() {
  const health = useQuery({ queryKey: ['health'], queryFn: checkHealth });
  const [schema] = useState(signInSchema);
  const form = useSchemaForm({ schema, defaultValues: BLANK });
  const { confirm } = useDialogs();
  const [refusal, setRefusal] = useState(null);
  const create = form.watch('create');

  useEffect(finishGoogleSignIn, []);

  function enter(signIn) {
    setRefusal(null);
    return signIn().catch(({ message }) => setRefusal(message));
  }
  const submit = form.handleSubmit((fields) => enter(() => signInWithEmail(fields)));
  // A first sign-in with Google is also joining.
  const acceptRules = () => form.getValues('accepted') || confirm(RULES);

  return (
    <Screen title="Community">
      {didSessionExpire() ? <Notice role="alert" text={SESSION_EXPIRED} /> : null}
      {health.error ? <RemoteStatus error={health.error} onRetry={health.refetch} /> : null}
      <Card>
        <Text tone="muted">Members see your name and posts, never your email or your records.</Text>
        <FormField
          as={Segmented}
          form={form}
          name="create"
          label="Account"
          options={MODES}
          onChange={() => {
            form.clearErrors();
            setRefusal(null);
          }}
        />
        {create ? <FormField as={TextField} form={form} name="displayName" label="Name" /> : null}
        <FormField
          as={TextField}
          form={form}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          as={TextField}
          form={form}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete={create ? 'new-password' : 'current-password'}
          onSubmitEditing={submit}
        />
        {create ? (
          <FormField
            as={Toggle}
            form={form}
            name="accepted"
            label="I accept the community rules"
            detail={RULES.message}
          />
        ) : null}
        <FieldError message={form.formState.errors.accepted?.message ?? refusal} />
        <Button
          title={create ? 'Create account' : 'Sign in'}
          kind="primary"
          disabled={form.formState.isSubmitting}
          onPress={submit}
        />
        <Button
          title="Continue with Google"
          icon="logo-google"
          onPress={() => enter(() => signInWithGoogle(acceptRules))}
        />
      </Card>
    </Screen>
  );
}
