import type { Foil } from '@pumpfoil/core/api/foils';
import { mostEfficientSpeedMs, powerModel } from '@pumpfoil/core/foils/power';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useFormat, useRider } from '../auth/account';
import { Catalogue } from './catalogue';
import { FoilRow } from './foil-row';
import type { FoilTexts } from './form/foil-texts.ts';
import { useFoils } from './queries.ts';
import { t } from './strings.ts';

export function FoilsScreen() {
  const navigation = useNavigation();
  const query = useFoils();
  const [search, setSearch] = useState('');

  function add(texts?: FoilTexts) {
    navigation.navigate('AddFoil', texts);
    setSearch('');
  }

  return (
    <Screen onRefresh={query.refetch} footer={<Button variant="primary" icon={Plus} label={t('add')} onPress={add} />}>
      {/* A search takes the whole screen, so that its results are above the keyboard. */}
      {search === '' && (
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
      )}
      <Catalogue text={search} onChangeText={setSearch} onAdd={add} />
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
