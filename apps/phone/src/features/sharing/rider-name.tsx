import type { PublicRider } from '@pumpfoil/core/api/sharing';
import Award from 'lucide-react-native/icons/award';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { t } from './strings.ts';

/** A rider's name, with their supporter badge if they have one. */
export function RiderName({ rider: { displayName, badgeLevel } }: { rider: PublicRider }) {
  return (
    <View style={styles.line}>
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {displayName}
      </Text>
      {badgeLevel > 0 && (
        <View accessible role="img" aria-label={t('badge', { level: badgeLevel })} style={styles.badge}>
          <Icon icon={Award} color="muted" size={16} />
          <Text variant="label" color="muted">
            {badgeLevel}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  badge: { flexDirection: 'row', alignItems: 'center' },
});
