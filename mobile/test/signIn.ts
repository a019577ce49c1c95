import type { SignInResult } from '@/services/api/generated';

import { buildSignInResult } from './builders/signInResult';
import { fillField, pressButton } from './interactions';
import { mockApi } from './mockApi';

/** Completes the email step of the open sign-in screen. Returns the spy of its request. */
export async function requestCode(email = 'maja@example.com') {
  const requestSignIn = mockApi('requestSignIn', undefined);
  await fillField('Email', email);
  await pressButton('Email me a code');
  return requestSignIn;
}

/** Completes both steps of the open sign-in screen. Returns the spies of their requests. */
export async function signInWithCode(result: Partial<SignInResult> = {}) {
  const verifySignIn = mockApi('verifySignIn', buildSignInResult(result));
  const requestSignIn = await requestCode();
  await fillField('Code', '12345678');
  return { requestSignIn, verifySignIn };
}
