import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

/** The mark of a best run or a record. Give it a label unless the words beside it say so. */
export function Pennant({ label, size = 16 }: { label?: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Path d="M2 1h1.6L15 5.5 3.6 10v5H2z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
