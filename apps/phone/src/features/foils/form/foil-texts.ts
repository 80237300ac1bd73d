import type { CatalogueEntry, Dimensions, Foil } from '@pumpfoil/core/api/foils';

/** What the form starts from or is filled in with. All is text, so that it also serves as a link's query. */
export type FoilTexts = Partial<Record<'catalogueId' | 'name' | keyof Dimensions, string>>;

export const textsOf = ({ name, wingAreaCm2, spanMm, mastCm }: Foil | CatalogueEntry): FoilTexts => ({
  name,
  wingAreaCm2: String(wingAreaCm2),
  spanMm: String(spanMm),
  ...(mastCm && { mastCm: String(mastCm) }),
});

export const textsOfEntry = (entry: CatalogueEntry): FoilTexts => ({ ...textsOf(entry), catalogueId: entry.id });

/** The dimensions of the catalogue entry that the texts are from, if they are from one. */
export const entryDimensions = ({ catalogueId, wingAreaCm2, spanMm, mastCm }: FoilTexts): Dimensions | undefined =>
  catalogueId ? { wingAreaCm2: Number(wingAreaCm2), spanMm: Number(spanMm), mastCm: Number(mastCm) } : undefined;
