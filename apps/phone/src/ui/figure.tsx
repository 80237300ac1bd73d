import { Platform, StyleSheet, View } from 'react-native';
import type { Quantity } from '../i18n/format.ts';
import { common } from '../i18n/strings.ts';
import { Pennant } from './pennant';
import { t } from './strings.ts';
import { Text } from './text';
import { type ColorName, fonts, space, typeStyles } from './theme';

type Size = 'hero' | 'figure' | 'value';

interface NumeralProps {
  quantity: Quantity | null;
  size?: Size;
  color?: ColorName;
  /** Stands in for a missing quantity. The default is "no data". */
  placeholder?: string;
}

const UNIT_SIZE: Record<Size, number> = { hero: 24, figure: 18, value: 14 };

/** A number with its unit after it, small and muted. */
export function Numeral({ quantity, size = 'figure', color, placeholder = common('noData') }: NumeralProps) {
  if (!quantity) {
    return (
      <Text color="muted" style={{ lineHeight: typeStyles[size].lineHeight }}>
        {placeholder}
      </Text>
    );
  }
  return (
    <Text variant={size} color={color}>
      {quantity.value}
      {quantity.unit ? (
        <Text variant={size} color="muted" style={[styles.unit, { fontSize: UNIT_SIZE[size] }]}>
          {` ${quantity.unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

interface Props extends Omit<NumeralProps, 'color'> {
  label: string;
  /** Flags a record. */
  best?: boolean;
}

/** A labelled numeral. A phone's screen reader speaks the two as one; a browser's gets a named group. */
export function Figure({ label, best, ...numeral }: Props) {
  return (
    <View accessible role="group" aria-label={Platform.OS === 'web' ? label : undefined} style={styles.figure}>
      <View style={styles.head}>
        <Text variant="label" color="muted" style={styles.label}>
          {label}
        </Text>
        {best && <Pennant label={t('best')} size={14} />}
      </View>
      <Numeral {...numeral} color={best ? 'accent' : 'ink'} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Numerals stay on one line across a grid's row when a label wraps.
  figure: { flexGrow: 1, justifyContent: 'space-between' },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  // In browsers, a smaller face on the same line height would make the line taller.
  unit: { fontFamily: fonts.condensed, ...Platform.select({ web: { lineHeight: 0 } }) },
});
