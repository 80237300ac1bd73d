import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import UsersRound from 'lucide-react-native/icons/users-round';
import { FormFailure } from '../../ui/form';
import { Row } from '../../ui/row';
import { SwitchRow } from '../../ui/switch-row';
import { useRulesGate } from '../moderation/rules-gate';
import type { OpenedSession } from '../sessions/listed-session.ts';
import { usePatchSession } from '../sessions/mutations';
import { t } from './strings.ts';

/** Shows only what the server has confirmed, so that a session never looks private while it is not. */
export function ShareSwitch({ session: { id, shared, spotId } }: { session: OpenedSession }) {
  const patch = usePatchSession(id);
  const ensureRules = useRulesGate();

  async function setShared(wanted: boolean) {
    if (!wanted || (await ensureRules())) patch.mutate({ shared: wanted });
  }

  return (
    <>
      <SwitchRow
        icon={UsersRound}
        title={t('share')}
        subtitle={t(shared ? (spotId ? 'sharedAtSpot' : 'sharedWithoutSpot') : 'private')}
        value={shared}
        onChange={setShared}
      />
      <FormFailure form={{ failure: patch.error }} />
    </>
  );
}

export function SharePreview({ id }: { id: string }) {
  const navigation = useNavigation();
  return <Row icon={Eye} title={t('preview')} onPress={() => navigation.navigate('SharedSession', { id })} />;
}
