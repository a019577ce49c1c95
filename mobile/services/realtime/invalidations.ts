import type { RealtimeEventType } from '@/services/api/generated';
import type { OperationId } from '@/services/query/invalidate';

/** The queries that change when a charge or a payment does. */
export const LEDGER_QUERIES: OperationId[] = [
  'listBalances',
  'listLedgerEntries',
  'listLedgerYears',
];

/** The queries that change when a booking does. */
export const BOOKING_QUERIES: OperationId[] = [
  'listBookings',
  'getBooking',
  'listCalendarEvents',
  'getBookingRule',
  'quoteBooking',
  ...LEDGER_QUERIES,
];

/** The queries that change when an album or one of its photos does. */
export const ALBUM_QUERIES: OperationId[] = ['listAlbums', 'getAlbum', 'listPhotos', 'getPhoto'];

/** The queries that change when a post does. */
export const POST_QUERIES: OperationId[] = ['listPosts', 'getPost'];

/** The queries that list or count comments. A block or a report also changes all of them. */
export const CONTENT_QUERIES: OperationId[] = [...POST_QUERIES, ...ALBUM_QUERIES, 'listComments'];

const RULE_QUERIES: OperationId[] = ['listBookingRules', 'getBookingRule', 'quoteBooking'];

const QUERIES_BY_EVENT: Record<RealtimeEventType, OperationId[]> = {
  'album.updated': ALBUM_QUERIES,
  'booking.created': [...BOOKING_QUERIES, 'listProperties'],
  'booking.updated': BOOKING_QUERIES,
  'booking.cancelled': BOOKING_QUERIES,
  'bookingRule.updated': RULE_QUERIES,
  'comment.created': CONTENT_QUERIES,
  'comment.updated': [...CONTENT_QUERIES, 'listReports'],
  'community.updated': [...POST_QUERIES, 'getCommunity'],
  'contact.updated': ['listContacts', 'listVisits'],
  'group.updated': ['listGroups'],
  'guide.updated': ['listGuides', 'getGuestLink'],
  'ledger.updated': [...LEDGER_QUERIES, 'getPaymentInfo'],
  'member.updated': [
    ...CONTENT_QUERIES,
    ...BOOKING_QUERIES,
    'listGroups',
    'listMembers',
    'listInvites',
  ],
  'post.created': ['listPosts'],
  'post.updated': [...POST_QUERIES, 'listReports'],
  'property.updated': [
    ...RULE_QUERIES,
    'listProperties',
    'listRates',
    'listCalendarEvents',
    'getNotificationSettings',
    'getWeather',
  ],
  'rate.updated': ['listRates', 'quoteBooking'],
  'report.updated': ['listReports'],
  'turn.open': RULE_QUERIES,
};

/** Returns the queries that an event makes stale, or none for a newer server's unknown type. */
export function getStaleQueries(eventType: RealtimeEventType): OperationId[] {
  return QUERIES_BY_EVENT[eventType] ?? [];
}
