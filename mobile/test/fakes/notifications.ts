import { Platform } from 'react-native';

type PermissionStatus = 'granted' | 'undetermined' | 'denied';
type PushResponse = { notification: { request: { content: { data: { path: string } } } } };
type PushToken = { type: string; data: string };

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Stands in for expo-notifications. The permission starts as denied, so that push stays idle. */
class FakeNotifications {
  status: PermissionStatus = 'denied';
  /** What the user chooses in the system's permission dialog. */
  dialogAnswer: PermissionStatus = 'granted';
  private lastResponse: PushResponse | null = null;
  private readonly responseListeners = new Set<(response: PushResponse) => void>();
  private readonly tokenListeners = new Set<(token: PushToken) => void>();

  readonly AndroidImportance = { DEFAULT: 5 };
  readonly setNotificationHandler = jest.fn();
  readonly setNotificationChannelAsync = jest.fn();
  readonly dismissAllNotificationsAsync = jest.fn();
  readonly unregisterForNotificationsAsync = jest.fn();

  readonly getPermissionsAsync = async () => this.getPermissionResponse();
  readonly requestPermissionsAsync: jest.Mock = jest.fn(async () => {
    this.status = this.dialogAnswer;
    return this.getPermissionResponse();
  });

  readonly getDevicePushTokenAsync = jest.fn(async () => this.emitToken('device-token'));
  readonly addPushTokenListener = jest.fn((listener) => addListener(this.tokenListeners, listener));

  readonly getLastNotificationResponse = () => this.lastResponse;
  readonly clearLastNotificationResponse = () => (this.lastResponse = null);
  readonly addNotificationResponseReceivedListener = jest.fn((listener) =>
    addListener(this.responseListeners, listener),
  );

  emitToken(data: string) {
    this.tokenListeners.forEach((listener) => listener({ type: Platform.OS, data }));
  }

  /** Before the app has started, this is the tap that launches it. */
  tapPush(path: string) {
    const response = { notification: { request: { content: { data: { path } } } } };
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
  }

  reset() {
    this.status = 'denied';
    this.dialogAnswer = 'granted';
    this.lastResponse = null;
  }

  /** Android 13 never reports `undetermined`, and can ask again after a first refusal. */
  private getPermissionResponse() {
    const { status } = this;
    if (Platform.OS === 'ios') return { status, canAskAgain: status !== 'denied' };
    return {
      status: status === 'granted' ? status : 'denied',
      canAskAgain: status !== 'denied' || this.requestPermissionsAsync.mock.calls.length === 1,
    };
  }
}

export const fakeNotifications = new FakeNotifications();
