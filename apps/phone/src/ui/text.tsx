import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, type TextVariant, typeStyles, useTheme } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Marks a heading for screen readers: 1 for the screen's own, `true` for those under it. */
  heading?: boolean | 1;
}

const styles = StyleSheet.create(typeStyles);

/** Type that is large to begin with grows less with the system's text size, as Apple's does. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { hero: 1.2, figure: 1.4, title: 1.5, value: 1.8 };

function headingProps(heading: true | 1) {
  const level = Platform.OS === 'web' ? { 'aria-level': heading === 1 ? 1 : 2 } : undefined;
  return { role: 'heading', ...level } as const;
}

export function Text({ variant = 'body', color = 'ink', align, heading, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...(heading ? headingProps(heading) : undefined)}
      {...props}
    />
  );
}
