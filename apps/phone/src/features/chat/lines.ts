import type { ChatMessage } from '@pumpfoil/core/api/chat';

/** Messages of one rider this close together stand under one name and time. */
const TURN_MS = 5 * 60_000;

export interface Line {
  message: ChatMessage;
  opensDay: boolean;
  opensTurn: boolean;
}

const dayOf = ({ sentAt }: ChatMessage) => new Date(sentAt).toDateString();
const timeOf = ({ sentAt }: ChatMessage) => Date.parse(sentAt);

/** Days are the reader's own. A deleted account's empty messages in a row make one line. */
export function toLines(messages: ChatMessage[]): Line[] {
  return messages
    .map((message, index) => {
      const previous = messages[index - 1];
      const opensDay = index === 0 || dayOf(previous) !== dayOf(message);
      const opensTurn = opensDay || previous.userId !== message.userId || timeOf(message) - timeOf(previous) > TURN_MS;
      return { message, opensDay, opensTurn };
    })
    .filter(({ message, opensTurn }) => opensTurn || message.author);
}
