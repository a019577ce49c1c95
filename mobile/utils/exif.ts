import { isValidDate } from './dates';

const EXIF_DATE_TIME = /^((?:19|20|21)\d\d):(\d\d):(\d\d) ((?:[01]\d|2[0-3]):[0-5]\d)/;

/** Converts EXIF's `2027:07:03 14:05:09` to a `LocalDateTime`, or returns undefined if invalid. */
export function parseExifDateTime(value: unknown): string | undefined {
  const match = EXIF_DATE_TIME.exec(String(value));
  if (!match) return undefined;
  const [, year, month, day, time] = match;
  const date = `${year}-${month}-${day}`;
  return isValidDate(date) ? `${date}T${time}` : undefined;
}
