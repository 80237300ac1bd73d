import { z } from 'zod';

/** One HTTP route. The server registers, validates and documents it from this, and the app calls it from this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Needs no token. */
  public?: true;
  /** Needs the staff secret in place of a rider's token. */
  staff?: true;
  /** Answers 403: `community_disabled` while the community is switched off, and `banned` to a banned rider. */
  community?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes a file in the multipart field `file`, in place of `body`. */
  upload?: true;
  /** Without this or `download`, the route answers 204. */
  response?: z.ZodType;
  /** The media type of the file that it answers with, in place of `response`. */
  download?: string;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(30),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
