import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { Services } from '../services.ts';
import { closeOnFailure, encode, send } from './connection.ts';
import { readChanges, readRevision } from './read.ts';

const BATCH_SIZE = 100;
const READY = encode({ type: 'ready' });

interface Room {
  spotId: string;
  /** Each socket with its rider's id. */
  members: Map<WebSocket, string>;
  /** All up to here has been passed on. Unknown until the room's first query has answered. */
  revision?: number;
  stale: boolean;
  reading: boolean;
}

/** The rooms that have a socket in this process. Each reads its changes once, in order, for all its members. */
export function createRooms({ db, log }: Services<'db' | 'log'>) {
  const rooms = new Map<string, Room>();

  async function passOnBatch(room: Room): Promise<void> {
    if (room.revision === undefined) {
      room.revision = await readRevision(db, room.spotId);
      for (const socket of room.members.keys()) send(socket, READY);
      return;
    }
    const changes = await readChanges(db, room.spotId, room.revision, BATCH_SIZE);
    for (const { message, hiddenFrom } of changes) {
      const frame = encode({ type: 'message', message });
      for (const [socket, riderId] of room.members) if (!hiddenFrom.has(riderId)) send(socket, frame);
      room.revision = message.revision;
    }
    if (changes.length < BATCH_SIZE) return;
    room.stale = true;
    // Lets the sockets drain.
    await setImmediate();
  }

  /** Notifications that come during a read cost one more read between them. */
  async function refresh(room: Room): Promise<void> {
    room.stale = true;
    if (room.reading) return;
    room.reading = true;
    try {
      while (room.stale && room.members.size > 0) {
        room.stale = false;
        await passOnBatch(room);
      }
    } catch (err) {
      log.error({ err }, 'chat could not be read');
      // An open socket promises that nothing is missing. The phones reconnect and catch up.
      for (const socket of room.members.keys()) closeOnFailure(socket);
    }
    room.reading = false;
  }

  return {
    join(spotId: string, socket: WebSocket, riderId: string): void {
      const room: Room = rooms.get(spotId) ?? { spotId, members: new Map(), stale: false, reading: false };
      rooms.set(spotId, room);
      room.members.set(socket, riderId);
      socket.once('close', () => {
        room.members.delete(socket);
        if (room.members.size === 0) rooms.delete(spotId);
      });
      if (room.revision === undefined) void refresh(room);
      else send(socket, READY);
    },

    changed(spotId: string): void {
      const room = rooms.get(spotId);
      if (room) void refresh(room);
    },

    refreshAll(): void {
      for (const room of rooms.values()) void refresh(room);
    },
  };
}
