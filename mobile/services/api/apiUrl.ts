const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
if (!configuredUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL when the app is bundled');
}

/** The server's origin, without a trailing slash. */
export const apiUrl = new URL(configuredUrl).origin;
