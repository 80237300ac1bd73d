import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, useTheme } from './theme';

interface Props {
  /** Import each alone, from `lucide-react-native/icons/<name>`: the index would bundle them all. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decoration: the text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'ink', size = 22 }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
