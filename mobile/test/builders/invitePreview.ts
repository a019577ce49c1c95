import type { InvitePreview } from '@/services/api/generated';

export function buildInvitePreview(overrides: Partial<InvitePreview> = {}): InvitePreview {
  return {
    token: 'invite-token',
    groupName: 'Okafor family',
    inviterName: 'Ada Okafor',
    ...overrides,
  };
}
