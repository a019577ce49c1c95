import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/interactions';

import { createUniqueEmail } from './builders';
import { getSignInCode } from './mail';

/** Creates an account through the open sign-in screen and the welcome screen. */
export async function signUp(displayName: string): Promise<void> {
  const email = createUniqueEmail();
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await fillField('Code', await getSignInCode(email));
  await fillField('Your name', displayName);
  await pressButton('Continue');
}
