import type { User } from '@/services/api/generated';

export function buildUser(overrides: Partial<User> = {}): User {
  return { id: 'user-1', email: 'maja@example.com', displayName: 'Maja Berg', ...overrides };
}
