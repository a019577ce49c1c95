import type { Contact, Visit } from '@/services/api/generated';

import { buildProperty } from './property';
import { buildUser } from './user';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'contact-1',
    propertyId: buildProperty().id,
    name: 'Dana Whitfield',
    trade: 'Plumber',
    phone: '(603) 555-0142',
    phoneUri: 'tel:6035550142',
    notes: 'Has a key.',
    recentVisits: [],
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const { id: userId, displayName } = buildUser();
  return {
    id: 'visit-1',
    contactId: buildContact().id,
    date: '2027-05-14',
    userId,
    displayName,
    note: 'Primed the pump.',
    ...overrides,
  };
}
