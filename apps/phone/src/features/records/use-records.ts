import { listRecords } from '@pumpfoil/core/api/records';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../auth/account';
import { derivedKey } from '../sessions/keys.ts';

export function useRecords() {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...derivedKey, 'records'],
    queryFn: async ({ signal }) => (await api.call(listRecords, { signal })).items,
    meta: { persist: true },
  });
}
