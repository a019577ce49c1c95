// Hermes has no Intl.Segmenter, so these patterns match one grapheme each.
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/u;

/** Returns the first letters of the first and last words of `name`, or else its first emoji. */
export function getInitials(name: string) {
  const [firstLetter, ...otherLetters] = name
    .split(/\s+/)
    .flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []);
  if (firstLetter === undefined) {
    return EMOJI_PATTERN.exec(name)?.[0] ?? '?';
  }
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
