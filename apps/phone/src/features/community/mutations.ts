import { createSpot, deleteSpot, type NewSpot, patchSpot, type Spot } from '@pumpfoil/core/api/spots';
import { useMutation } from '@tanstack/react-query';
import { type Account, useAccount } from '../auth/account';
import { invalidateSessions } from '../sessions/keys.ts';
import { spotKey } from './queries.ts';

/** Sessions carry their spot's name, so they are fetched again with the community. */
function keepSpot({ queryClient }: Account, spot: Spot): void {
  queryClient.setQueryData(spotKey(spot.id), spot);
  void invalidateSessions(queryClient);
}

export function useCreateSpot() {
  const account = useAccount();
  return useMutation({
    mutationFn: (body: NewSpot) => account.api.call(createSpot, { body }),
    onSuccess: (spot) => keepSpot(account, spot),
  });
}

export function useRenameSpot(id: string) {
  const account = useAccount();
  return useMutation({
    mutationFn: (body: { name: string }) => account.api.call(patchSpot, { params: { id }, body }),
    onSuccess: (spot) => keepSpot(account, spot),
  });
}

export function useDeleteSpot(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.call(deleteSpot, { params: { id } }),
    onSuccess: () => void invalidateSessions(queryClient),
  });
}
