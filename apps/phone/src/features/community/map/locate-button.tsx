import type { Position } from '@pumpfoil/core/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { makeStyles, RADIUS, space } from '../../../ui/theme';
import { t } from '../strings.ts';
import { useLocate } from '../use-whereabouts.ts';

/** Sits in the top right corner of the map that it follows. */
export function LocateButton({ onLocated }: { onLocated(position: Position): void }) {
  const locate = useLocate(onLocated);
  return (
    <View style={useStyles().corner}>
      <IconButton icon={LocateFixed} label={t('locate')} onPress={locate} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  corner: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
}));
