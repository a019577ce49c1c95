import type { Member } from '@/services/api/generated';

import { buildUser } from './user';

export function buildMember(overrides: Partial<Member> = {}): Member {
  const { id: userId, displayName, email } = buildUser();
  return { userId, displayName, email, roles: ['admin'], propertyAdminOf: [], ...overrides };
}
