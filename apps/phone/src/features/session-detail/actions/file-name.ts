import type { SessionSummary } from '@pumpfoil/core/api/sessions';

/** Such as `pumpfoil-2027-06-05-1530.gpx`, in UTC, so that a folder of them sorts by time. */
export const fileNameOf = ({ startedAt }: Pick<SessionSummary, 'startedAt'>, extension: string): string =>
  `pumpfoil-${startedAt.slice(0, 16).replace('T', '-').replace(':', '')}.${extension}`;
