import { deleteMessage, listMessages, messageIdOf } from '@pumpfoil/core/api/chat';
import { getRandomBytes } from 'expo-crypto';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useOnline } from '../../platform/connectivity';
import { useAccount } from '../auth/account';
import { systemClock as clock } from '../sync/clock.ts';
import { Room } from './room.ts';
import { createSocketTransport } from './socket-transport.ts';

/** The room of the spot that the component was mounted with, open while the server is within reach. */
export function useRoom(id: string) {
  const { api } = useAccount();
  const online = useOnline();
  const [room] = useState(
    () =>
      new Room({
        transport: createSocketTransport(api, id, clock),
        read: (query) => api.call(listMessages, { params: { id }, query }),
        remove: (messageId) => api.call(deleteMessage, { params: { id, messageId } }),
        newId: () => messageIdOf(getRandomBytes(16)),
        clock,
      }),
  );

  useEffect(() => {
    if (online) room.open();
    return () => room.close();
  }, [room, online]);

  return { room, ...useSyncExternalStore(room.subscribe, room.getState) };
}
