import type { PublicRider } from '@pumpfoil/core/api/sharing';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { GUTTER, HAIRLINE, makeStyles, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { RiderName } from './rider-name';

interface Props {
  sessionId: string;
  rider: PublicRider;
  caption: string;
  leading: ReactNode;
  /** The figures at the end of the row. */
  children: ReactNode;
}

/** A ruled line that names a rider and opens their shared session. */
export function RiderRow({ sessionId, rider, caption, leading, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('SharedSession', { id: sessionId })} style={styles.pressable}>
      <View style={styles.row}>
        {leading}
        <View style={styles.words}>
          <RiderName rider={rider} />
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
        <View style={styles.figures}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  pressable: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end' },
}));
