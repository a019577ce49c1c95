const GROUP_LENGTH = 4;

/** Matches a complete result of `formatSignInCode`. */
export const SIGN_IN_CODE_PATTERN = /^\d{4} \d{4}$/;

/** Reduces typed or pasted text to at most eight digits, in two groups of four. */
export function formatSignInCode(text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return `${digits.slice(0, GROUP_LENGTH)} ${digits.slice(GROUP_LENGTH, 2 * GROUP_LENGTH)}`.trim();
}
