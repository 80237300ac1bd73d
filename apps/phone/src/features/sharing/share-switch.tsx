import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import UsersRound from 'lucide-react-native/icons/users-round';
import { FormFailure } from '../../ui/form';
import { Row } from '../../ui/row';
import { SwitchRow } from '../../ui/switch-row';
import type { OpenedSession } from '../sessions/listed-session.ts';
import { usePatchSession } from '../sessions/mutations';
import { t } from './strings.ts';

/** Shows only what the server has confirmed, so that a session never looks private while it is not. */
export function ShareSwitch({ session: { id, shared, spotId } }: { session: OpenedSession }) {
  const patch = usePatchSession(id);
  return (
    <>
      <SwitchRow
        icon={UsersRound}
        title={t('share')}
        subtitle={t(shared ? (spotId ? 'sharedAtSpot' : 'sharedWithoutSpot') : 'private')}
        value={shared}
        onChange={(wanted) => patch.mutate({ shared: wanted })}
      />
      <FormFailure form={{ failure: patch.error }} />
    </>
  );
}

export function SharePreview({ id }: { id: string }) {
  const navigation = useNavigation();
  return <Row icon={Eye} title={t('preview')} onPress={() => navigation.navigate('SharedSession', { id })} />;
}
