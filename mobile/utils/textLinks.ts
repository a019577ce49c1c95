import { tokenize } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Splits `text` into runs, of which web and email addresses have a `url`. */
export function splitLinks(text: string): { text: string; url?: string }[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    const isAllowedLink = token.isLink && ALLOWED_SCHEME_PATTERN.test(url);
    return { text: token.toString(), url: isAllowedLink ? url : undefined };
  });
}
