import {
  createFoil,
  deleteFoil,
  type Foil,
  listFoils,
  MAX_FOIL_NAME_LENGTH,
  type NewFoil,
  patchFoil,
  searchCatalogue,
} from '@pumpfoil/core/api/foils';
import { keepPreviousData, type QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useSearchText } from '../../ui/use-search-text.ts';
import { useAccount } from '../auth/account';
import { communityKey } from '../community/queries.ts';
import { derivedKey, invalidateSessions } from '../sessions/keys.ts';

/** The order of the foils follows from the sessions. */
const foilsKey = [...derivedKey, 'foils'];

/** The last used first. Kept on the device, so that a session names its foil offline too. */
export function useFoils() {
  const { api } = useAccount();
  return useQuery({
    queryKey: foilsKey,
    queryFn: async ({ signal }) => (await api.call(listFoils, { signal })).items,
    meta: { persist: true },
  });
}

/** Searches as the rider types. The last result stays while the next is on its way. */
export function useCatalogue(text: string) {
  const { api } = useAccount();
  const q = useSearchText(text).slice(0, MAX_FOIL_NAME_LENGTH);
  return useQuery({
    queryKey: [...communityKey, 'catalogue', q],
    queryFn: async ({ signal }) => ({ q, entries: (await api.call(searchCatalogue, { query: { q }, signal })).items }),
    placeholderData: keepPreviousData,
  });
}

/** Shows the change at once. The power of sessions, and the records, follow from the server. */
function changeFoils(queryClient: QueryClient, change: (foils: Foil[]) => Foil[]): void {
  queryClient.setQueryData<Foil[]>(foilsKey, (foils) => foils && change(foils));
  void invalidateSessions(queryClient);
}

/** Adds a foil, or with an `id` changes that one. */
export function useSaveFoil() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ id, ...body }: NewFoil & { id?: string }) =>
      id ? api.call(patchFoil, { params: { id }, body }) : api.call(createFoil, { body }),
    onSuccess: (saved) => changeFoils(queryClient, (foils) => [saved, ...foils.filter(({ id }) => id !== saved.id)]),
  });
}

export function useDeleteFoil(id: string, onDeleted: () => void) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.call(deleteFoil, { params: { id } }),
    onSuccess() {
      onDeleted();
      changeFoils(queryClient, (foils) => foils.filter((foil) => foil.id !== id));
    },
  });
}
