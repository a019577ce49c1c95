import type { Group } from '@/services/api/generated';

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return {
    id: 'group-1',
    name: 'Lindqvist family',
    roles: ['admin'],
    propertyAdminOf: [],
    ...overrides,
  };
}
