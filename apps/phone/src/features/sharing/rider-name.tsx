import type { PublicRider } from '@pumpfoil/core/api/sharing';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Badge } from '../profile/badge';

/** A rider's name, with their supporter badge if they have one. */
export function RiderName({ rider: { displayName, badgeLevel } }: { rider: PublicRider }) {
  return (
    <View style={styles.line}>
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {displayName}
      </Text>
      {badgeLevel > 0 && <Badge level={badgeLevel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
