/** A ref callback. On a phone, the screen already keeps a margin under the focused field. */
export function scrollIntoView(_node: unknown): void {}
