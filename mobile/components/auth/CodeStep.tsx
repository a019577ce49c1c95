import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useRequestSignIn, useVerifySignIn } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { setFormError } from '@/services/api/errors';
import { spacing, typography } from '@/theme';
import { formatSignInCode, SIGN_IN_CODE_PATTERN } from '@/utils/signInCode';

import { AuthScreen } from './AuthScreen';

type CodeStepProps = { email: string; inviteToken?: string; onChangeEmail: () => void };

/** The second step of signing in. The code is submitted as soon as it is complete. */
export function CodeStep({ email, inviteToken, onChangeEmail }: CodeStepProps) {
  const requestSignIn = useRequestSignIn();
  const verifySignIn = useVerifySignIn();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { errors, isSubmitting } = form.formState;
  const {
    field: { ref, value, onChange },
  } = useController({
    control: form.control,
    name: 'code',
    // An incomplete code must not use up one of the few attempts.
    rules: { validate: (code) => SIGN_IN_CODE_PATTERN.test(code) || 'Enter all 8 digits.' },
  });
  const submitForm = useFormSubmit(form, ({ code }) =>
    verifySignIn.mutateAsync({ body: { email, code, inviteToken } }),
  );

  function changeCode(text: string) {
    const code = formatSignInCode(text);
    if (code === value) return;
    onChange(code);
    form.clearErrors();
    if (SIGN_IN_CODE_PATTERN.test(code)) void submitForm();
  }

  async function resendCode() {
    try {
      await requestSignIn.mutateAsync({ body: { email, inviteToken } });
      form.reset();
      showToast('We sent a new code');
    } catch (error) {
      setFormError(form, error);
    }
  }

  return (
    <AuthScreen title="Check your email" subtitle={`We sent an 8-digit code to ${email}`}>
      <TextField
        ref={ref}
        label="Code"
        hint="Or tap the link in the email. Both work for 10 minutes."
        error={errors.code?.message}
        value={value}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      {errors.root?.message ? <Banner tone="danger" title={errors.root.message} /> : null}
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      <View style={styles.links}>
        <Button variant="link" label="Send a new code" onPress={resendCode} />
        <Button variant="link" label="Change email" onPress={onChangeEmail} />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
