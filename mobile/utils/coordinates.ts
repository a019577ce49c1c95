export type Coordinates = { latitude: number; longitude: number };

type Angle = { degrees: number; hemisphere: string };

/** Five decimal places resolve about one meter. */
const DECIMAL_PLACES = 5;

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE = String.raw`([+-]?)${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?" ?)?)?)?([NSEW]?)`;
const ANGLE_PAIR_PATTERN = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);
const CAPTURE_COUNT_PER_ANGLE = 5;

/**
 * Parses coordinates as map apps copy them: signed decimal degrees, or degrees, minutes and
 * seconds with hemispheres. Returns null if `text` has another form or is out of range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const captures = ANGLE_PAIR_PATTERN.exec(normalizeText(text))?.slice(1);
  if (!captures) return null;
  const firstAngle = parseAngle(captures.slice(0, CAPTURE_COUNT_PER_ANGLE));
  const secondAngle = parseAngle(captures.slice(CAPTURE_COUNT_PER_ANGLE));
  if (!firstAngle || !secondAngle) return null;

  const isLongitudeFirst = /[EW]/.test(firstAngle.hemisphere);
  const [latitude, longitude] = isLongitudeFirst
    ? [secondAngle, firstAngle]
    : [firstAngle, secondAngle];
  if (/[EW]/.test(latitude.hemisphere) || Math.abs(latitude.degrees) > 90) return null;
  if (/[NS]/.test(longitude.hemisphere) || Math.abs(longitude.degrees) > 180) return null;
  return { latitude: latitude.degrees, longitude: longitude.degrees };
}

/** "44.97, -79.31", which `parseCoordinates` accepts in every locale. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude].map((degrees) => Number(degrees.toFixed(DECIMAL_PLACES))).join(', ');
}

function normalizeText(text: string): string {
  const normalizedText = text
    .replace(/[()\s]+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .trim()
    .toUpperCase();
  // Without a decimal point, a comma between digits is a decimal comma: "44,97" is one number.
  return normalizedText.includes('.')
    ? normalizedText
    : normalizedText.replace(/(\d),(\d)/g, '$1.$2');
}

function parseAngle([
  sign,
  degrees,
  minutes = '0',
  seconds = '0',
  hemisphere = '',
]: string[]): Angle | null {
  // "-79.31 W" could mean either hemisphere.
  if (sign && hemisphere) return null;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;

  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || /[SW]/.test(hemisphere);
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}
