import type { Foil } from '@pumpfoil/core/api/foils';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { common } from '../../i18n/strings.ts';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { FormFailure } from '../../ui/form';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRider } from '../auth/account';
import { dimensionsText } from './foil-row';
import { OwnFoil } from './own-foil';
import { PowerExplanation, PowerSection } from './power/power-section';
import { WeightPrompt } from './power/weight-prompt';
import { useDeleteFoil } from './queries.ts';
import { t } from './strings.ts';

export function FoilScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <OwnFoil id={route.params.id}>{(foil) => <FoilDetail foil={foil} />}</OwnFoil>;
}

function FoilDetail({ foil }: { foil: Foil }) {
  const navigation = useNavigation();
  const { riderWeightKg } = useRider();
  const edit = () => navigation.navigate('EditFoil', { id: foil.id });
  return (
    <Screen footer={<Button icon={Pencil} label={common('edit')} onPress={edit} />}>
      <View>
        <Text variant="figure" heading>
          {foil.name}
        </Text>
        <Text color="muted">{dimensionsText(foil)}</Text>
        {foil.shared && <Text color="muted">{t('sharedByYou')}</Text>}
      </View>
      {riderWeightKg === null ? <WeightPrompt /> : <PowerSection foil={foil} riderWeightKg={riderWeightKg} />}
      <PowerExplanation />
      <DeleteFoil foil={foil} />
    </Screen>
  );
}

function DeleteFoil({ foil: { id, name } }: { foil: Foil }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDeleteFoil(id, navigation.goBack);

  async function ask() {
    const question = { title: t('deleteTitle', { name }), message: t('deleteMessage'), confirmLabel: common('delete') };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  return (
    <>
      <FormFailure form={{ failure: deletion.error }} />
      <Row destructive icon={Trash} title={t('delete')} disabled={deletion.isPending} onPress={ask} />
    </>
  );
}
