import type { SessionSummary } from '@pumpfoil/core/api/sessions';
import type { Format } from '../../i18n/format.ts';

export type HistoryLine<Session> =
  { kind: 'month'; key: string; title: string } | { kind: 'session'; key: string; session: Session };

/** The sessions in their order, with a heading wherever a new month begins. */
export function byMonth<Session extends SessionSummary>(format: Format, sessions: Session[]): HistoryLine<Session>[] {
  const lines: HistoryLine<Session>[] = [];
  let month: string | undefined;
  for (const session of sessions) {
    const title = format.month(session.startedAt, session.timeZone);
    if (title !== month) lines.push({ kind: 'month', key: `before-${session.id}`, title });
    month = title;
    lines.push({ kind: 'session', key: session.id, session });
  }
  return lines;
}
