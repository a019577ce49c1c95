import type { SignInResult } from '@/services/api/generated';

import { buildUser } from './user';

export function buildSignInResult(overrides: Partial<SignInResult> = {}): SignInResult {
  return { token: 'new-token', user: buildUser(), ...overrides };
}
