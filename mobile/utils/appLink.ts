const APP_LINK_PREFIX = 'kinstay://';
/** The routes under `app/(auth)/`. */
const PUBLIC_PATH_PATTERN = /^(sign-in|verify|invite)\b/;

/** Returns the URL that opens `path`, which has no leading slash, in the installed app. */
export function buildAppLink(path: string): string {
  return APP_LINK_PREFIX + path;
}

/** Returns the route that `url` opens, if it is an app link to a screen that needs a session. */
export function getProtectedHref(url: string): string | undefined {
  if (!url.startsWith(APP_LINK_PREFIX)) return undefined;
  const path = url.slice(APP_LINK_PREFIX.length).replace(/^\/+/, '');
  return PUBLIC_PATH_PATTERN.test(path) ? undefined : `/${path}`;
}
