import type { Foil } from '@pumpfoil/core/api/foils';
import { mostEfficientSpeedMs, powerModel } from '@pumpfoil/core/foils/power';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useFormat, useRider } from '../auth/account';
import { Catalogue } from './catalogue';
import { FoilRow } from './foil-row';
import { useFoils } from './queries.ts';
import { t } from './strings.ts';

export function FoilsScreen() {
  const navigation = useNavigation();
  const query = useFoils();
  return (
    <Screen
      onRefresh={query.refetch}
      footer={<Button variant="primary" icon={Plus} label={t('add')} onPress={() => navigation.navigate('AddFoil')} />}
    >
      <Loaded query={query}>
        {(foils) => (
          <Section title={t('mine')}>
            {foils.length === 0 && <Text color="muted">{t('noFoils')}</Text>}
            {foils.map((foil) => (
              <OwnFoilRow key={foil.id} foil={foil} onPress={() => navigation.navigate('Foil', { id: foil.id })} />
            ))}
          </Section>
        )}
      </Loaded>
      <Catalogue />
    </Screen>
  );
}

function OwnFoilRow({ foil, onPress }: { foil: Foil; onPress(): void }) {
  const format = useFormat();
  const { riderWeightKg } = useRider();
  const speed = riderWeightKg === null ? null : format.speed(mostEfficientSpeedMs(powerModel(foil, riderWeightKg)));
  return (
    <FoilRow foil={foil} onPress={onPress}>
      {speed && <Text variant="caption">{t('efficientAt', { speed: format.text(speed) })}</Text>}
    </FoilRow>
  );
}
