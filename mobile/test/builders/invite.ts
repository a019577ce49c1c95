import type { Invite } from '@/services/api/generated';

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'invite-1',
    kind: 'link',
    token: 'invite-token',
    url: 'https://kinstay.test/app/invite/invite-token',
    expiresAt: '2027-07-09T12:00:00Z',
    ...overrides,
  };
}
