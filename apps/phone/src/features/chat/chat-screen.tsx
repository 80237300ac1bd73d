import type { ChatMessage } from '@pumpfoil/core/api/chat';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useLayoutEffect, useState } from 'react';
import { useOnline } from '../../platform/connectivity';
import { Banner, OfflineBanner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { useSpot } from '../community/queries.ts';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { MessageSheet } from './message-sheet';
import { t } from './strings.ts';
import { useRoom } from './use-room';

export function ChatScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const name = useSpot(params.id).data?.name;
  useLayoutEffect(() => navigation.setOptions({ title: name ?? t('title') }), [navigation, name]);
  return <Chat key={params.id} spotId={params.id} />;
}

function Chat({ spotId }: { spotId: string }) {
  const { room, phase, refusal, messages, older } = useRoom(spotId);
  const online = useOnline();
  const [chosen, setChosen] = useState<ChatMessage>();

  function content() {
    if (phase === 'closed') return <ErrorState error={refusal} onRetry={() => room.open()} />;
    if (!messages) return online && <LoadingState />;
    if (messages.length === 0 && older === 'none')
      return <EmptyState icon={MessagesSquare} title={t('empty')} text={t('emptyText')} />;
    return (
      <MessageList messages={messages} older={older} onLoadOlder={() => void room.loadOlder()} onPress={setChosen} />
    );
  }

  return (
    <Screen
      scroll={false}
      footer={
        <>
          <OfflineBanner text={t('offline')} />
          {online && phase === 'reconnecting' && <Banner tone="warning" icon={RefreshCw} text={t('reconnecting')} />}
          <Composer
            canType={online && phase !== 'closed'}
            canSend={online && phase === 'live'}
            onSend={(text) => room.send(text)}
          />
        </>
      }
    >
      {content()}
      {chosen && <MessageSheet room={room} message={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
