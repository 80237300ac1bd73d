import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRider } from '../auth/account';
import { Badge, badgeName } from './badge';

export function ProfileHead() {
  const { displayName, badgeLevel } = useRider();
  return (
    <View style={styles.head}>
      <Badge level={badgeLevel} size={72} />
      <View style={styles.words}>
        <Text variant="title" heading numberOfLines={3}>
          {displayName}
        </Text>
        <Text variant="label" color="muted" aria-hidden>
          {badgeName(badgeLevel)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
