import type { ChatMessage } from '@pumpfoil/core/api/chat';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../ui/button';
import { FormFailure } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAccount, useFormat } from '../auth/account';
import { ModerationRows } from '../moderation/moderation-rows';
import type { Room } from './room.ts';
import { t } from './strings.ts';

interface Props {
  room: Room;
  message: ChatMessage;
  onClose(): void;
}

/** A message in full, to copy from: delete it if it is one's own, else report it or block its author. */
export function MessageSheet({ room, message: { id, author, text, sentAt }, onClose }: Props) {
  const format = useFormat();
  const riderId = useAccount().id;
  const removal = useMutation({ mutationFn: () => room.remove(id), onSuccess: onClose });
  if (!author) return null;

  return (
    <Sheet visible title={t('message')} onClose={onClose}>
      <Text variant="caption" color="muted">
        {`${author.displayName} · ${format.dateTime(sentAt)}`}
      </Text>
      <Text selectable>{text}</Text>
      {author.id === riderId ? (
        <>
          <FormFailure form={{ failure: removal.error }} />
          <Button
            variant="danger"
            icon={Trash}
            label={t('deleteMessage')}
            busy={removal.isPending}
            onPress={removal.mutate}
          />
        </>
      ) : (
        <ModerationRows
          content={{ kind: 'message', id }}
          author={author}
          onDone={(what) => {
            if (what === 'blocked') room.hide(author.id);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
