import type { ChatMessage, NewMessage } from '@pumpfoil/core/api/chat';

/** `refused` is `reconnecting` after the server has turned the rider away. */
export type TransportStatus = 'live' | 'reconnecting' | 'refused';

/** The line to one room. While `live` it gives every change, in order; what happens in between is not replayed. */
export interface ChatTransport {
  /** Connects, and keeps reconnecting until the returned function is called. */
  connect(): () => void;
  /** Gives the message as stored, or fails. Nothing is queued. */
  send(message: Required<NewMessage>): Promise<ChatMessage>;
  /** New messages, and new revisions of earlier ones. */
  onMessage(listener: (message: ChatMessage) => void): void;
  onStatus(listener: (status: TransportStatus) => void): void;
}
