import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { makeStyles, useTheme } from '../../ui/theme';

const SHORE = 'M-200 228H0C40 226 70 212 112 214S190 236 250 234S350 214 390 216H590V400H-200Z';
const DOCK = 'M100 218V166';
const EARLIER_RUNS = [
  'M112 174C160 168 214 170 232 146S206 104 170 112S128 140 132 152',
  'M112 174C180 176 262 186 300 160S318 98 272 96S196 128 176 140',
];
const PADDLES_BACK = 'M132 152l-8 6-7 3-8 9M176 140l-14 11-17 4-13 9-21 7';
const PUMPING = 'M112 174C190 186 300 204 344 156S350 44 286 42S196 92 140 78';
const GLIDE = 'M140 78C112 71 84 62 62 76S44 118 58 134';

/** A session as the app draws it: short tries from a dock, then the long run, pumped and ending in a glide. */
export function DrawnTrack() {
  const styles = useStyles();
  const { colors } = useTheme();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden style={styles.water}>
      <Svg style={styles.drawing} width="100%" height="100%" viewBox="0 0 390 240" preserveAspectRatio="xMidYMax meet">
        <Path d={SHORE} fill={colors.ground} />
        <Path d={DOCK} stroke={colors.ink} strokeWidth={16} strokeDasharray="4 1.5" />
        <Path d={PADDLES_BACK} stroke={colors.muted} strokeWidth={1} strokeDasharray="1 4" {...line} />
        {EARLIER_RUNS.map((run) => (
          <Path key={run} d={run} stroke={colors.muted} strokeWidth={1.25} {...line} />
        ))}
        <Path d={PUMPING + GLIDE} stroke={colors.accent} strokeWidth={3} {...line} />
        <Path d={PUMPING} stroke={colors.accent} strokeWidth={8} strokeDasharray="0.01 17" {...line} />
        <Circle cx={58} cy={134} r={5} fill={colors.water} stroke={colors.accent} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  water: { flexGrow: 1, minHeight: 180, maxHeight: 400, backgroundColor: colors.water },
  drawing: { position: 'absolute', bottom: -1 },
}));
