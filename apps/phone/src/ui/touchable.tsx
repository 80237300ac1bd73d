import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a filled control, which would not show the usual darkening. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and darker when pressed or under a pointer. */
export function Touchable({ style, pressedStyle, disabled, ...props }: Props) {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || hovered) && !disabled && (pressedStyle ?? styles.pressed),
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { backgroundColor: colors.panel },
}));
