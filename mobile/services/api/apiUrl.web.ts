/** The server's origin. It serves the web export itself, so the setting is optional here. */
export const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL || window.location.href).origin;
