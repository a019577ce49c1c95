import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Device } from '@/services/api/generated';
import { setPushPromptStatus, usePushPromptStore } from '@/stores/pushPrompt';

/** A browser and Expo Go cannot receive push, so they have no permission to ask for. */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'expoGo' | 'browser';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function getPushPermission(): Promise<PushPermission> {
  if (isRunningInExpoGo()) return 'expoGo';
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 gives the same answer before the first request as after the first refusal.
  const isNeverRequested = canAskAgain && usePushPromptStore.getState().status !== 'requested';
  return status === 'denied' && isNeverRequested ? 'undetermined' : status;
}

export async function requestPushPermission(): Promise<PushPermission> {
  // Android shows its permission dialog only once the app has a channel.
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  setPushPromptStatus('requested');
  return status;
}

/** Calls `onDevice` with the APNs or FCM token, and again when it changes. Returns the unsubscribe. */
export function watchPushToken(onDevice: (device: Device) => void): () => void {
  const subscription = Notifications.addPushTokenListener(({ type, data }) =>
    onDevice({ platform: type === 'ios' ? 'ios' : 'android', token: data }),
  );
  // Both platforms also deliver the result of this request to the listener.
  createAndroidChannel().then(Notifications.getDevicePushTokenAsync).catch(console.warn);
  return () => subscription.remove();
}

/** Calls `onTap` with the route of each tapped push, including the one that launched the app. */
export function watchPushTaps(onTap: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    // A response that stays set would open again for the next session.
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string' && /^\/\w/.test(path)) onTap(path);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Clears delivered pushes and revokes the token, which the server keeps after an offline sign-out. */
export async function unregisterPush(): Promise<void> {
  // The permission is not consulted, because a token outlives it and it can be granted again.
  if (isRunningInExpoGo()) return;
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Stays and family news',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
