import { z } from 'zod';
import { endpoint, idParams, idSchema, pageOf, pageQuery } from './endpoint.ts';
import { publicRiderSchema } from './sharing.ts';

const rulesSchema = z.object({ acceptedAt: z.iso.datetime().nullable() });

export const getRules = endpoint({
  method: 'GET',
  path: '/me/rules',
  summary: 'Whether the rider has accepted the community rules',
  community: true,
  response: rulesSchema,
});

/** The app asks for this before a rider's first post. No other route depends on it. */
export const acceptRules = endpoint({
  method: 'PUT',
  path: '/me/rules',
  summary: 'Accept the community rules',
  community: true,
  response: rulesSchema,
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/me/blocks',
  summary: 'The riders whom the caller has blocked, latest first',
  community: true,
  query: pageQuery,
  response: pageOf(publicRiderSchema.extend({ blockedAt: z.iso.datetime() })),
});

export const blockRider = endpoint({
  method: 'PUT',
  path: '/me/blocks/:id',
  summary: "Block a rider: neither sees the other's messages, sessions or foils",
  community: true,
  params: idParams,
});

export const unblockRider = endpoint({
  method: 'DELETE',
  path: '/me/blocks/:id',
  summary: 'Unblock a rider',
  community: true,
  params: idParams,
});

export const CONTENT_KINDS = ['message', 'spot', 'session', 'foil'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

const contentSchema = z.object({ kind: z.enum(CONTENT_KINDS), id: idSchema });
/** Something that one rider has put before the others. */
export type Content = z.infer<typeof contentSchema>;

export const REPORT_REASONS = ['abuse', 'spam', 'privacy', 'false', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportContent = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a message, spot, shared session or shared foil to staff; a repeat counts once',
  community: true,
  body: contentSchema.extend({ reason: z.enum(REPORT_REASONS).default('other') }),
});

const reportSchema = z.object({
  id: idSchema,
  createdAt: z.iso.datetime(),
  reason: z.enum(REPORT_REASONS),
  reporterId: idSchema,
  content: contentSchema,
  /** Null for a spot or foil that has outlived its author's account. */
  authorId: idSchema.nullable(),
  /** This and `text` are as the reporter saw them. */
  authorName: z.string().nullable(),
  text: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

export const listReports = endpoint({
  method: 'GET',
  path: '/staff/reports',
  summary: 'The open reports, newest first',
  staff: true,
  query: pageQuery,
  response: pageOf(reportSchema),
});

export const dismissReport = endpoint({
  method: 'DELETE',
  path: '/staff/reports/:id',
  summary: 'Close a report and leave its content',
  staff: true,
  params: idParams,
});

export const removeContent = endpoint({
  method: 'DELETE',
  path: '/staff/content/:kind/:id',
  summary: 'Take content out of the community and close its reports',
  staff: true,
  params: contentSchema,
});

export const listBans = endpoint({
  method: 'GET',
  path: '/staff/bans',
  summary: 'The banned riders, latest first',
  staff: true,
  response: z.object({ items: z.array(publicRiderSchema.extend({ bannedAt: z.iso.datetime() })) }),
});

export const banRider = endpoint({
  method: 'PUT',
  path: '/staff/bans/:id',
  summary: 'Close the community to a rider and hide what they posted',
  staff: true,
  params: idParams,
  response: publicRiderSchema,
});

export const unbanRider = endpoint({
  method: 'DELETE',
  path: '/staff/bans/:id',
  summary: 'Lift a ban',
  staff: true,
  params: idParams,
  response: publicRiderSchema,
});
