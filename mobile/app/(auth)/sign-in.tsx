import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';

export default function SignInScreen() {
  const params = useLocalSearchParams<{ invite?: string; email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  useEffect(() => {
    if (Platform.OS !== 'android' || step !== 'code') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('email');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function openCodeStep(recipient: string) {
    setEmail(recipient);
    setStep('code');
  }

  return step === 'email' ? (
    <EmailStep defaultEmail={email} inviteToken={params.invite} onCodeSent={openCodeStep} />
  ) : (
    <CodeStep email={email} inviteToken={params.invite} onChangeEmail={() => setStep('email')} />
  );
}
