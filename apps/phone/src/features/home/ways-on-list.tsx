import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { makeStyles, RADIUS, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useConfig } from '../config/use-config';
import { WAYS_ON } from './ways-on';

/** Wide enough for the longest word of a title. Larger text makes for fewer tiles in a row. */
const TILE_WIDTH = 88;

export function WaysOnList() {
  const navigation = useNavigation();
  const config = useConfig();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="navigation" style={styles.tiles}>
      {WAYS_ON.filter(({ flag }) => !flag || config[flag]).map(({ screen, title, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, { minWidth: TILE_WIDTH * fontScale }]}
          pressedStyle={styles.pressed}
        >
          <Icon icon={icon} />
          <Text variant="label" align="center">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  pressed: { backgroundColor: colors.rule },
}));
