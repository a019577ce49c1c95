// A mail filter or messenger that wraps the link in its own URL percent-encodes the slashes.
const LINK_PATTERN = /(?:\/|%2F)invite(?:\/|%2F)([\w-]+)/i;
const BARE_TOKEN_PATTERN = /^\s*([\w-]{20,100})\s*$/;

/** Returns the invite token in pasted text, which may be a whole message around the link. */
export function parseInviteToken(text: string): string | undefined {
  return (LINK_PATTERN.exec(text) ?? BARE_TOKEN_PATTERN.exec(text))?.[1];
}
