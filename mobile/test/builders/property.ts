import type { Property } from '@/services/api/generated';
import { TEST_DATE } from '@/test/clock';

import { buildGroup } from './group';

export function buildProperty(overrides: Partial<Property> = {}): Property {
  return {
    id: 'property-1',
    groupId: buildGroup().id,
    name: 'Lake House',
    color: '#2563eb',
    timezone: 'America/Toronto',
    currentDate: TEST_DATE,
    utcOffsetMinutes: -240,
    archived: false,
    hasBookings: false,
    ...overrides,
  };
}
