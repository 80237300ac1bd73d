import { useMemo } from 'react';
import { z } from 'zod';
import { useAccount } from '../../auth/account';

/** The text of a session's note that the server does not have yet. */
export function useNoteDraft(sessionId: string) {
  const { storage } = useAccount();
  return useMemo(() => storage.item(`note-draft/${sessionId}`, z.string()), [storage, sessionId]);
}
