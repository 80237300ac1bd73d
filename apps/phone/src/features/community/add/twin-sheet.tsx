import type { ListedSpot } from '@pumpfoil/core/api/spots';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { SpotRow } from '../spot-row';
import { t } from '../strings.ts';

/** The spots next to the pin, and the rider's answer: one of them, a new one after all, or neither. */
export interface TwinQuestion {
  twins: ListedSpot[];
  answer(choice: ListedSpot | 'new' | 'neither'): void;
}

export function TwinSheet({ twins, answer }: TwinQuestion) {
  return (
    <Sheet
      visible
      title={t('twinTitle')}
      onClose={() => answer('neither')}
      footer={<Button label={t('addAnyway')} onPress={() => answer('new')} />}
    >
      <Text>{t('twinText')}</Text>
      <View>
        {twins.map((spot) => (
          <SpotRow key={spot.id} spot={spot} onPress={() => answer(spot)} />
        ))}
      </View>
    </Sheet>
  );
}
