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

/** The default group and a second one, in which the user has no role. */
export function buildTwoGroups(): Group[] {
  return [buildGroup(), buildGroup({ id: 'group-2', name: 'Okafor family', roles: [] })];
}
