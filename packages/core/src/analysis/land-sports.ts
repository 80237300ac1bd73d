/** As FIT names them. */
const LAND_SPORTS = new Set([
  'alpine_skiing',
  'cross_country_skiing',
  'cycling',
  'driving',
  'e_biking',
  'golf',
  'hiking',
  'horseback_riding',
  'ice_skating',
  'inline_skating',
  'motorcycling',
  'mountaineering',
  'running',
  'snowboarding',
  'snowmobiling',
  'snowshoeing',
  'soccer',
  'walking',
]);

export const isLandSport = (sport: string | undefined): boolean => sport !== undefined && LAND_SPORTS.has(sport);
