import { useMutation, useQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/showErrorToast';
import {
  getNotificationSettingsOptions,
  setNotificationPreferenceMutation,
  setPropertyFollowedMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

const SAVE_OPTIONS = {
  // Saves run in order, so the last of several quick taps is the one that stays.
  scope: { id: 'notificationSettings' },
  meta: { invalidates: ['getNotificationSettings'] },
  onError: showErrorToast,
} as const;

export function useNotificationSettings() {
  return useQuery(getNotificationSettingsOptions());
}

export function useSetNotificationPreference() {
  return useMutation({ ...setNotificationPreferenceMutation(), ...SAVE_OPTIONS });
}

export function useSetPropertyFollowed() {
  return useMutation({ ...setPropertyFollowedMutation(), ...SAVE_OPTIONS });
}
