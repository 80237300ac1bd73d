import { z } from 'zod';
import { endpoint, idParams, idSchema, pageOf, pageQuery } from './endpoint.ts';
import { typedName, typedText } from './text.ts';

export const MAX_SPOT_NAME_LENGTH = 60;
/** A session belongs to the nearest spot within this distance. */
export const SPOT_RADIUS_M = 500;
/** A new spot this close to another is most likely the same place. */
export const TWIN_RADIUS_M = 100;

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

export const spotNameSchema = typedName().max(MAX_SPOT_NAME_LENGTH);

export const spotSchema = z.object({
  id: idSchema,
  /** Null once the creator's account is gone. */
  creatorId: idSchema.nullable(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  createdAt: z.iso.datetime(),
  /** Its creator deleted it. It is off the map, and remains only for other riders' sessions and chat. */
  retired: z.boolean(),
});
export type Spot = z.infer<typeof spotSchema>;

const listedSpotSchema = spotSchema.extend({ distanceM: z.number().nullable() });
export type ListedSpot = z.infer<typeof listedSpotSchema>;

const queryNumber = z.coerce.number<number>();

const spotQuery = pageQuery
  .extend({
    /** Words of the name, in any order. Case, accents and punctuation do not matter. */
    q: typedText().max(MAX_SPOT_NAME_LENGTH).optional(),
    lat: queryNumber.pipe(latSchema).optional(),
    lon: queryNumber.pipe(lonSchema).optional(),
    withinM: queryNumber.positive().optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'lat and lon go together')
  .refine(({ lat, withinM }) => withinM === undefined || lat !== undefined, 'withinM needs lat and lon');
export type SpotQuery = z.infer<typeof spotQuery>;

export const listSpots = endpoint({
  method: 'GET',
  path: '/spots',
  summary: 'Search spots: nearest first with lat and lon, else by name',
  community: true,
  query: spotQuery,
  response: pageOf(listedSpotSchema),
});

/** Across the antimeridian, `west` may be greater than `east`, or either may lie beyond 180. */
const boxSchema = z.object({ west: queryNumber, south: queryNumber, east: queryNumber, north: queryNumber });
export type Box = z.infer<typeof boxSchema>;

/** The spots of one cell of the map. */
const spotGroupSchema = z.object({
  count: z.int(),
  box: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  /** Where the cell holds just one. */
  spot: spotSchema.pick({ id: true, name: true }).nullable(),
});
export type SpotGroup = z.infer<typeof spotGroupSchema>;

export const mapSpots = endpoint({
  method: 'GET',
  path: '/spots/map',
  summary: 'Every spot in a viewport, grouped into a few hundred cells at most',
  community: true,
  query: boxSchema.refine(({ south, north }) => south <= north, 'south must not lie north of north'),
  response: z.object({ items: z.array(spotGroupSchema) }),
});

const newSpotSchema = z.object({ name: spotNameSchema, lat: latSchema, lon: lonSchema });
export type NewSpot = z.infer<typeof newSpotSchema>;

export const createSpot = endpoint({
  method: 'POST',
  path: '/spots',
  summary: `Add a spot; one of the same name within ${TWIN_RADIUS_M} m is given instead`,
  community: true,
  body: newSpotSchema,
  response: spotSchema,
});

export const getSpot = endpoint({
  method: 'GET',
  path: '/spots/:id',
  summary: 'A spot',
  community: true,
  params: idParams,
  response: spotSchema,
});

export const spotPatchSchema = z.strictObject({ name: spotNameSchema });

/** Refuses anyone but the creator with 403 `not_creator`, as does deleting. */
export const patchSpot = endpoint({
  method: 'PATCH',
  path: '/spots/:id',
  summary: 'Rename a spot',
  community: true,
  params: idParams,
  body: spotPatchSchema,
  response: spotSchema,
});

export const deleteSpot = endpoint({
  method: 'DELETE',
  path: '/spots/:id',
  summary: "Delete a spot; other riders' sessions and chat there remain",
  community: true,
  params: idParams,
});
