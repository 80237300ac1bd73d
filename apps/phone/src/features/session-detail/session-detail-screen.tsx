import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { useFormat } from '../auth/account';
import { useSession } from '../sessions/use-session';
import { OwnSession } from './own-session';
import { t } from './strings.ts';

/** An address whose id is no id at all is refused as invalid. */
const MISSING_CODES = ['not_found', 'invalid_request'];

export function SessionDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const format = useFormat();
  const { session, preview, error, refetch } = useSession(route.params.id);

  const title = session ? format.date(session.startedAt, session.timeZone) : t('title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (error instanceof ApiError && MISSING_CODES.includes(error.code) && !session) {
    return (
      <Screen>
        <EmptyState icon={SearchX} title={t('notFoundTitle')} text={t('notFoundText')}>
          <Button label={t('toHistory')} onPress={() => navigation.navigate('History')} />
        </EmptyState>
      </Screen>
    );
  }
  if (session) return <OwnSession key={session.id} session={session} preview={preview} />;
  return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>;
}
