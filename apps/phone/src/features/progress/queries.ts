import { getProgress, listFoilTotals, listSpotTotals, type ProgressQuery } from '@pumpfoil/core/api/progress';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../auth/account';
import { derivedKey } from '../sessions/keys.ts';

const progressKey = [...derivedKey, 'progress'];

export function useProgress(choice: Omit<ProgressQuery, 'timeZone'>) {
  const { api } = useAccount();
  const query = { ...choice, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  return useQuery({
    queryKey: [...progressKey, 'periods', choice],
    // The period comes with its totals, since the last ones stay in view while the next load.
    queryFn: async ({ signal }) => ({ ...(await api.call(getProgress, { query, signal })), period: query.period }),
    placeholderData: (previous) => previous,
    meta: { persist: !(choice.cursor || choice.foilId || choice.spotId) },
  });
}

const TOTALS_BY = { foilId: listFoilTotals, spotId: listSpotTotals };
export type FilterKey = keyof typeof TOTALS_BY;

export function useTotalsBy(key: FilterKey) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...progressKey, key],
    queryFn: async ({ signal }) => (await api.call(TOTALS_BY[key], { signal })).items,
    meta: { persist: true },
  });
}
