/** What GPX and TCX writers call the land sports that FIT has a name for. The digits are Strava's. */
const FIT_NAMES: [pattern: RegExp, sport: string][] = [
  [/motor_?(cycl|bik)/, 'motorcycling'],
  [/^1$|bik(e|ing)|cycl|(^|_)ride$/, 'cycling'],
  [/^9$|running|run$/, 'running'],
  [/^10$|walk/, 'walking'],
  [/^4$|hik(e|ing)/, 'hiking'],
  [/^(car|drive|driving.*)$/, 'driving'],
];
const UNDECLARED = /^(generic|other|unknown|workout|all|\d*)$/;
const FOILING = /foil|dock.?start|pump(?!.?track)/i;
const MAX_SPORT_LENGTH = 64;

function fitName(declared: string): string | undefined {
  const words = declared.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const name = words.join('_').slice(0, MAX_SPORT_LENGTH);
  const known = FIT_NAMES.find(([pattern]) => pattern.test(name));
  return known?.[1] ?? (UNDECLARED.test(name) ? undefined : name);
}

/**
 * The one sport that a file declares. Few watches have a profile for foiling, so riders borrow the one for running or
 * cycling and rename it: a title that speaks of foiling outranks the declared sport.
 */
export function sportOf(declared: Set<string>, titles: Set<string>): string | undefined {
  if ([...titles].some((title) => FOILING.test(title))) return 'foiling';
  const sports = new Set([...declared].map(fitName));
  return sports.size === 1 ? [...sports][0] : undefined;
}
