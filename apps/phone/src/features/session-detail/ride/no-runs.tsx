import { speedMsFrom } from '@pumpfoil/core/units';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { useConfig } from '../../config/use-config';
import { hasTrack, type Ride } from './ride.ts';
import { t } from './strings.ts';

/** Says why a session has no runs, and what the rider can do about it. */
export function NoRuns({ ride }: { ride: Ride }) {
  const format = useFormat();
  const { foilStartKmh, foilStartS } = useConfig().analysis;
  const { startAttempts = 0 } = ride.stats;
  const speed = format.text(format.speed(speedMsFrom('kmh', foilStartKmh)));
  const sentences = [
    startAttempts > 0 && t('noRunsTries', { count: startAttempts }),
    t('noRunsRule', { speed, seconds: format.number(foilStartS) }),
    ride.rejected.length > 0 && t('noRunsRejected'),
  ];
  return (
    <View style={styles.block}>
      <Text variant="title" heading>
        {t(hasTrack(ride) ? 'noRunsTitle' : 'noTrackTitle')}
      </Text>
      <Text color="muted">{hasTrack(ride) ? sentences.filter(Boolean).join(' ') : t('noTrackText')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs } });
