import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useRequestSignIn } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { AuthScreen } from './AuthScreen';

type EmailStepProps = {
  defaultEmail: string;
  inviteToken?: string;
  onCodeSent: (email: string) => void;
};

/** The first step of signing in, which emails a code and a link. */
export function EmailStep({ defaultEmail, inviteToken, onCodeSent }: EmailStepProps) {
  const requestSignIn = useRequestSignIn();
  const form = useForm({ defaultValues: { email: defaultEmail } });
  const { errors, isSubmitting } = form.formState;
  const submitForm = useFormSubmit(form, async (values) => {
    const email = values.email.trim();
    await requestSignIn.mutateAsync({ body: { email, inviteToken } });
    onCodeSent(email);
  });

  return (
    <AuthScreen
      subtitle={inviteToken ? 'Sign in to accept your invite' : 'One calendar for the family place'}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errors.root?.message ? <Banner tone="danger" title={errors.root.message} /> : null}
      <Button label="Email me a code" isLoading={isSubmitting} onPress={submitForm} />
      <Text variant="label" tone="muted" style={styles.note}>
        No password needed. New here? The same code creates your account.
      </Text>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
