import { patchMe, type UserPatch } from '@pumpfoil/core/api/user';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../auth/account';
import { invalidateSessions } from '../sessions/keys.ts';

/** Changes the rider's settings on the server, and then everywhere in the app. */
export function useUpdateRider() {
  const { api, queryClient, saveRider } = useAccount();
  return useMutation({
    mutationFn: (body: UserPatch) => api.call(patchMe, { body }),
    onSuccess(rider, patch) {
      saveRider(rider);
      // Every session's power follows the weight.
      if ('riderWeightKg' in patch) void invalidateSessions(queryClient);
    },
  });
}
