import * as api from '@/services/api/generated';

import { createGroupWithProperty, type Account } from './builders';

/** Creates a group whose admin is also its financial admin: $100 a night, and cleaning at $50. */
export async function createGroupWithRate(existingAdmin?: Account) {
  const fixture = await createGroupWithProperty(existingAdmin);
  const auth = fixture.admin.token;
  const path = { propertyId: fixture.property.id };
  await api.setMemberRoles({
    auth,
    path: { groupId: fixture.group.id, userId: fixture.admin.userId },
    body: { roles: ['admin', 'financialAdmin'], propertyAdminOf: [] },
  });
  await api.setRate({ auth, path, body: { nightly: '100', currency: 'USD' } });
  await api.createExtra({ auth, path, body: { name: 'Cleaning', price: '50', unit: 'perStay' } });
  return fixture;
}
