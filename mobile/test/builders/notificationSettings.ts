import type { NotificationSettings } from '@/services/api/generated';

import { buildProperty } from './property';

/** Builds the settings of a user who has changed nothing, on a server that can send push. */
export function buildNotificationSettings(
  overrides: Partial<NotificationSettings> = {},
): NotificationSettings {
  const events = ['newBooking', 'turnOpen', 'dayBefore', 'boardPost', 'comment'] as const;
  return {
    preferences: events.map((event) => ({ event, email: event !== 'boardPost', push: true })),
    propertyIds: [buildProperty().id],
    pushAvailable: true,
    ...overrides,
  };
}
