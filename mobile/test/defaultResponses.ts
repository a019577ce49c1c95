import { buildGroup } from './builders/group';
import { buildMember } from './builders/member';
import { buildProperty } from './builders/property';
import { buildUser } from './builders/user';
import { mockApi } from './mockApi';

/**
 * Answers the queries that tests meet in passing, such as those of Home: the user is the admin and
 * only member of a group with one property. A test overrides any of them with `mockApi`.
 */
export function mockDefaultResponses(): void {
  mockApi('getCurrentUser', buildUser());
  mockApi('listBookingRules', { items: [] });
  mockApi('listBookings', { items: [] });
  mockApi('listContacts', { items: [] });
  mockApi('listGroups', { items: [buildGroup()] });
  mockApi('listGuides', { items: [] });
  mockApi('listMembers', { items: [buildMember()] });
  mockApi('listPosts', { items: [] });
  mockApi('listProperties', { items: [buildProperty()] });
  mockApi('listRates', { items: [] });
  mockApi('listReceivedInvites', { items: [] });
  mockApi('listReports', { items: [] });
}
