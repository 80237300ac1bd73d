import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { ErrorBoundary } from '../../ui/error-boundary';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useConfig } from '../config/use-config';
import { BanGate } from '../moderation/ban-gate';
import { t } from './strings.ts';

/** The `layout` of every screen of the community, which a link may open while the server has it switched off. */
export const communityLayout = ({ children }: { children: ReactElement }) => <CommunityGate>{children}</CommunityGate>;

function CommunityGate({ children }: { children: ReactElement }) {
  const navigation = useNavigation();
  if (useConfig().community_enabled) {
    return (
      <ErrorBoundary>
        <BanGate>{children}</BanGate>
      </ErrorBoundary>
    );
  }
  return (
    <Screen>
      <EmptyState icon={UsersRound} title={t('switchedOff')}>
        <Button label={t('toHome')} onPress={() => navigation.navigate('Home', undefined, { pop: true })} />
      </EmptyState>
    </Screen>
  );
}
