import { z } from 'zod';
import { endpoint, idSchema, pageOf, pageQuery } from './endpoint.ts';
import { publicRiderSchema } from './sharing.ts';
import { typedText } from './text.ts';
import { badgeLevelSchema } from './user.ts';

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

const feedbackSchema = z.object({ id: idSchema, userId: idSchema, text: z.string(), createdAt: z.iso.datetime() });

export const sendFeedback = endpoint({
  method: 'POST',
  path: '/feedback',
  summary: 'Send feedback to the people who run this server',
  body: z.object({ text: typedText().min(MIN_FEEDBACK_LENGTH).max(MAX_FEEDBACK_LENGTH) }),
  response: feedbackSchema,
});

export const listFeedback = endpoint({
  method: 'GET',
  path: '/staff/feedback',
  summary: "All riders' feedback, newest first",
  staff: true,
  query: pageQuery,
  response: pageOf(feedbackSchema.extend({ rider: publicRiderSchema })),
});

export const awardBadge = endpoint({
  method: 'POST',
  path: '/staff/badges',
  summary: "Set a rider's supporter badge; level 0 takes it away",
  staff: true,
  body: z.object({
    /** The rider's id or handle. */
    rider: typedText().normalize().toLowerCase(),
    level: badgeLevelSchema,
  }),
  response: publicRiderSchema,
});
