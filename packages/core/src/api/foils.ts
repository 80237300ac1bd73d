import { z } from 'zod';
import { endpoint, idParams, idSchema, pageOf } from './endpoint.ts';
import { typedName, typedText } from './text.ts';

export const MAX_FOIL_NAME_LENGTH = 60;
/** Few enough to come as one page. */
export const MAX_FOILS_PER_RIDER = 200;
/** Room for all the makers' wings. Past that, another word helps more than another page. */
export const MAX_CATALOGUE_RESULTS = 100;

export const foilNameSchema = typedName().max(MAX_FOIL_NAME_LENGTH);

/** The limits are the server's to set, so they are not part of the contract: see `dimensionsSchema`. */
const dimension = z.int32();
const dimensions = { wingAreaCm2: dimension, spanMm: dimension, mastCm: dimension };

export const foilSchema = z.object({
  id: idSchema,
  /** Null only for a shared foil whose owner's account is gone. */
  ownerId: idSchema.nullable(),
  name: z.string(),
  ...dimensions,
  /** Listed in the catalogue, without its owner. */
  shared: z.boolean(),
  /** The catalogue's entry that it was made from. */
  catalogueId: z.string().nullable(),
});
export type Foil = z.infer<typeof foilSchema>;
export type Dimensions = Pick<Foil, keyof typeof dimensions>;

export const catalogueEntrySchema = z.object({
  id: z.string(),
  source: z.enum(['maker', 'rider']),
  name: z.string(),
  ...dimensions,
  /** A maker's wing fits masts of any length. */
  mastCm: dimension.nullable(),
});
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;

const foilFields = {
  name: foilNameSchema,
  ...dimensions,
  shared: z.boolean(),
  catalogueId: typedText().min(1).max(100).nullable(),
};

const newFoilSchema = z.object(foilFields).partial({ shared: true, catalogueId: true });
export type NewFoil = z.infer<typeof newFoilSchema>;

const foilPatchSchema = z.strictObject(foilFields).partial();
export type FoilPatch = z.infer<typeof foilPatchSchema>;

export const listFoils = endpoint({
  method: 'GET',
  path: '/foils',
  summary: "All of the rider's foils, the last used first",
  response: pageOf(foilSchema),
});

export const searchCatalogue = endpoint({
  method: 'GET',
  path: '/foils/catalogue',
  summary: `The makers' wings and riders' shared foils that match best, ${MAX_CATALOGUE_RESULTS} at most`,
  query: z.object({ q: typedText().max(MAX_FOIL_NAME_LENGTH).default('') }),
  response: pageOf(catalogueEntrySchema),
});

/** Refuses one more than `MAX_FOILS_PER_RIDER` with 409 `too_many_foils`. */
export const createFoil = endpoint({
  method: 'POST',
  path: '/foils',
  summary: "Add a foil, within the limits of /config or with its catalogue entry's own dimensions",
  body: newFoilSchema,
  response: foilSchema,
});

export const getFoil = endpoint({
  method: 'GET',
  path: '/foils/:id',
  summary: "One of the rider's foils",
  params: idParams,
  response: foilSchema,
});

export const patchFoil = endpoint({
  method: 'PATCH',
  path: '/foils/:id',
  summary: 'Change a foil, and with it the power of its sessions',
  params: idParams,
  body: foilPatchSchema,
  response: foilSchema,
});

export const deleteFoil = endpoint({
  method: 'DELETE',
  path: '/foils/:id',
  summary: 'Delete a foil; its sessions stay, without foil and power',
  params: idParams,
});
