import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';

/** Its tip is at the bottom. The accent is for the pin that the rider is placing. */
export function Pin({ color = 'ink' }: { color?: 'ink' | 'accent' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={24} height={32} viewBox="0 0 24 32">
      <Path
        d="M12 31C9 25 1 19 1 12a11 11 0 0 1 22 0c0 7-8 13-11 19z"
        fill={colors[color]}
        stroke={colors.ground}
        strokeWidth={1.5}
      />
      <Circle cx={12} cy={12} r={4} fill={colors.ground} />
    </Svg>
  );
}
