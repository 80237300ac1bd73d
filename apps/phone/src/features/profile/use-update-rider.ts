import { patchMe, type UserPatch } from '@pumpfoil/core/api/user';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../auth/account';

/** Changes the rider's settings on the server, and then everywhere in the app. */
export function useUpdateRider() {
  const { api, saveRider } = useAccount();
  return useMutation({
    mutationFn: (body: UserPatch) => api.call(patchMe, { body }),
    onSuccess: (rider) => saveRider(rider),
  });
}
