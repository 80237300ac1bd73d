import { latSchema, lonSchema } from '@pumpfoil/core/api/spots';
import { parseDecimal } from '@pumpfoil/core/decimal';
import type { Position } from '@pumpfoil/core/geo';

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)\s*°?\s*`;
/** East is O in German, and west is O in French, so that letter says nothing. */
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS])?(?:\s*[,;/]\s*|\s+)${DEGREES}([EW])?\)?$`, 'i');

function degreesOf(digits: string, side = ''): number {
  const degrees = parseDecimal(digits.replace('+', ''));
  return /[SW]/i.test(side) ? -Math.abs(degrees) : degrees;
}

/** Latitude and longitude as map apps copy them, or as people type them, with a decimal point or comma. */
export function parseCoordinates(text: string): Position | undefined {
  const typed = text.trim().replaceAll('−', '-');
  const match = PAIR.exec(typed);
  // "47,35" is a latitude that is still being typed, not two whole degrees.
  if (!match || /^[-+]?\d+,\d+$/.test(typed)) return undefined;
  const [lat, lon] = [degreesOf(match[1], match[2]), degreesOf(match[3], match[4])];
  return latSchema.safeParse(lat).success && lonSchema.safeParse(lon).success ? { lat, lon } : undefined;
}

/** To about a metre. */
export const writeCoordinates = ({ lat, lon }: Position): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
