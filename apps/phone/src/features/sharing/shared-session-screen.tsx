import type { SharedSession } from '@pumpfoil/core/api/sharing';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { useAccount, useFormat } from '../auth/account';
import { ModerationButton } from '../moderation/moderation-button';
import type { Ride } from '../session-detail/ride/ride.ts';
import { RideView } from '../session-detail/ride/ride-view';
import { SessionCaption } from '../session-detail/session-caption';
import { isGone } from '../sessions/session-cache';
import { useSharedSession } from './queries.ts';
import { RiderName } from './rider-name';
import { t } from './strings.ts';

/** Another rider's session, or the preview of one's own. Both come from the server's shared view. */
export function SharedSessionScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const format = useFormat();
  const { data, error, refetch } = useSharedSession(route.params.id);
  const session = isGone(error) ? undefined : data;

  const title = session ? format.date(session.startedAt, session.timeZone) : t('title');
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: () => session && <SessionModeration session={session} /> });
  }, [navigation, title, session]);

  if (session) return <SharedRide key={session.id} session={session} />;
  if (isGone(error))
    return (
      <Screen>
        <EmptyState icon={EyeOff} title={t('gone')} text={t('goneText')} />
      </Screen>
    );
  return <Screen>{error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}</Screen>;
}

function SessionModeration({ session: { id, rider } }: { session: SharedSession }) {
  const navigation = useNavigation();
  const isOwn = rider.id === useAccount().id;
  if (isOwn) return null;
  return <ModerationButton content={{ kind: 'session', id }} author={rider} onBlocked={() => navigation.goBack()} />;
}

function SharedRide({ session }: { session: SharedSession }) {
  const isOwn = session.rider.id === useAccount().id;
  const ride = useMemo((): Ride => ({ ...session, rejected: [] }), [session]);
  const status = isOwn && <Banner icon={Eye} text={t('previewText')} />;
  const caption = (
    <View>
      <RiderName rider={session.rider} />
      <SessionCaption session={session} />
    </View>
  );

  if (session.runs.length > 0) return <RideView ride={ride} status={status} caption={caption} />;
  return (
    <Screen>
      {status}
      {caption}
      <EmptyState title={t('noRuns')} text={t('noRunsText')} />
    </Screen>
  );
}
