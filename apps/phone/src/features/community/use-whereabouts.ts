import type { Position } from '@pumpfoil/core/geo';
import { placeOf } from '@pumpfoil/core/sharing/shared-ride';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { devicePosition } from '../../platform/device-position';
import { useToast } from '../../ui/toast';
import { useAccount } from '../auth/account';
import type { OpenedSession } from '../sessions/listed-session.ts';
import { sessionQuery } from '../sessions/session-cache';
import { useSessions } from '../sessions/use-sessions';
import { t } from './strings.ts';

const POSITION_KEY = ['device-position'];

export const placeOfSession = ({ analysis, track }: Pick<OpenedSession, 'analysis' | 'track'>) =>
  analysis && track ? placeOf({ analysis, track }) : undefined;

/** Asks for permission if it must, so call it only on a tap. A failure is told to the rider. */
export function useLocate(onLocated?: (position: Position) => void) {
  const { queryClient } = useAccount();
  const toast = useToast();
  const locating = useMutation({
    mutationFn: () => devicePosition({ ask: true }),
    onError: () => toast({ text: t('noPosition') }),
    onSuccess(position) {
      if (!position) return toast({ text: t('locationDenied') });
      queryClient.setQueryData(POSITION_KEY, position);
      onLocated?.(position);
    },
  });
  return () => void (locating.isPending || locating.mutate());
}

/** Where the device is, if the rider has allowed that before, else where they last rode. */
export function useWhereabouts() {
  const account = useAccount();
  const device = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => devicePosition({ ask: false }),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  }).data;

  const history = useSessions();
  const latest = history.sessions.find((session) => session.stats && !session.simulated);
  const ridden = useQuery({ ...sessionQuery(account, latest?.id ?? ''), enabled: latest !== undefined });
  const place = useMemo(() => ridden.data && placeOfSession(ridden.data), [ridden.data]);

  return {
    position: device ?? place,
    isDevice: Boolean(device),
    /** The device is not waited for: indoors it may take long to answer. */
    isPending: !device && (history.isPending || ridden.isLoading),
  };
}
