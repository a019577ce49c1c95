import type * as phone from './push';

// The server sends no web push, so a browser has no permission, token or tap to report.

export const getPushPermission: typeof phone.getPushPermission = async () => 'browser';

export const requestPushPermission = getPushPermission;

export const watchPushToken: typeof phone.watchPushToken = () => () => {};

export const watchPushTaps: typeof phone.watchPushTaps = () => () => {};

export const unregisterPush: typeof phone.unregisterPush = async () => {};
