import Waves from 'lucide-react-native/icons/waves-horizontal';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from './icon';
import { makeStyles, RADIUS, useTheme } from './theme';

interface Props {
  /** A session's outline. Null, before its analysis, shows open water. */
  outline: string | null;
  /** The side of a square thumbnail. */
  size?: number;
  /** The height of a picture that fills the width. */
  height?: number;
  /** Draws the line in grey, for a session without a run. */
  offFoil?: boolean;
}

/** The outline's 100 units and a margin of 12 on each side. */
const VIEW_BOX = '-12 -12 124 124';
const VIEW_UNITS = 124;

export function TrackOutline({ outline, size = 56, height, offFoil }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const side = height ?? size;
  const strokePt = height ? 2 : 1.25;
  return (
    <View aria-hidden style={[styles.frame, { height: side }, !height && { width: side, borderRadius: RADIUS }]}>
      {outline ? (
        <Svg width={side} height={side} viewBox={VIEW_BOX}>
          <Path
            d={outline}
            fill="none"
            stroke={offFoil ? colors.muted : colors.accent}
            strokeWidth={(strokePt * VIEW_UNITS) / side}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon icon={Waves} color="muted" />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.panel },
}));
