import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../auth/account';
import { useQueueState } from '../sync/use-queue';
import { fromPhone, fromServer, longestFiles, type OpenedSession } from './listed-session.ts';
import { usePreview } from './preview/use-preview';
import { isGone, sessionCopyQuery, sessionQuery } from './session-cache';

/** One session, from wherever it is: the queue, the server or the local copy. */
export function useSession(openedId: string) {
  const account = useAccount();
  const queue = useQueueState();
  const id = queue.renamed[openedId] ?? openedId;
  const file = useMemo(() => longestFiles(queue.files).get(id), [queue.files, id]);

  // While the queue holds the file, `followAnalyses` brings the server's result.
  const enabled = queue.loaded && !file && !queue.deleting.includes(id);
  const server = useQuery({ ...sessionQuery(account, id), enabled });
  const copy = useQuery(sessionCopyQuery(account, id));
  const known = isGone(server.error) ? undefined : (server.data ?? copy.data);

  const session = useMemo((): OpenedSession | undefined => {
    if (known) return fromServer(known, file);
    return file && { ...fromPhone(file), overrides: [], analysis: null, track: null };
  }, [known, file]);
  const preview = usePreview(session?.analysis ? undefined : file);

  const error = session || copy.isPending ? null : server.error;
  return { session, preview, isPending: !session && !error, error, refetch: () => void server.refetch() };
}
