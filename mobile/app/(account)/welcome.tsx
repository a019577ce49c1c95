import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { SignedInNote } from '@/components/auth/SignedInNote';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCurrentUser, useUpdateCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export default function WelcomeScreen() {
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const form = useForm({ defaultValues: { displayName: '' } });
  const { errors, isSubmitting } = form.formState;
  const submitForm = useFormSubmit(form, (body) => updateUser.mutateAsync({ body }));

  if (user.displayName) return <Redirect href="/" />;

  return (
    <AuthScreen title="Welcome to Kinstay" subtitle="What does your family call you?">
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown on your stays, posts and photos."
        placeholder="First and last name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errors.root?.message ? <Banner tone="danger" title={errors.root.message} /> : null}
      <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
      <SignedInNote />
    </AuthScreen>
  );
}
