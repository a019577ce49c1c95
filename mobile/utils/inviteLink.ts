const BARE_TOKEN_PATTERN = /^\s*([\w-]{20,100})\s*$/;

/** The path segment before the token: `invite` joins a group, and `community` links two. */
export type InviteRoute = 'invite' | 'community';

/** Returns the invite token in pasted text, which may be a whole message around the link. */
export function parseInviteToken(text: string, route: InviteRoute): string | undefined {
  // A mail filter or messenger that wraps the link in its own URL percent-encodes the slashes.
  const linkPattern = new RegExp(`(?:/|%2F)${route}(?:/|%2F)([\\w-]+)`, 'i');
  return (linkPattern.exec(text) ?? BARE_TOKEN_PATTERN.exec(text))?.[1];
}
