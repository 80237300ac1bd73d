import type { AnalysedSession } from '@pumpfoil/core/analysis/schema';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../auth/account';
import { useConfig } from '../../config/use-config';
import { syncOf } from '../../sync/account-sync';
import type { QueuedFile } from '../../sync/queued-file.ts';
import { analyseInBackground } from './analyser';

/** The server's analysis of a queued file, made on the phone. */
export function usePreview(file: QueuedFile | undefined): AnalysedSession | undefined {
  const { queue } = syncOf(useAccount());
  const thresholds = useConfig().analysis;

  async function preview(name: string) {
    const bytes = await queue.read(name);
    return bytes ? analyseInBackground(bytes, thresholds) : null;
  }

  const { data } = useQuery({
    queryKey: ['session-preview', file?.name, thresholds],
    queryFn: file ? () => preview(file.name) : skipToken,
    staleTime: Number.POSITIVE_INFINITY,
    refetchOnReconnect: true,
  });
  return data ?? undefined;
}
