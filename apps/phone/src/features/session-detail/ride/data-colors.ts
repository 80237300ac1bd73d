import { useMemo } from 'react';
import { useTheme } from '../../../ui/theme';

const GLIDE = { light: '#1592E6', dark: '#4DB8FF' };

/** The colours that map, chart and their key share. Shades carry their opacity as a last pair of hex digits. */
export function useDataColors() {
  const { colors, dark } = useTheme();
  return useMemo(
    () => ({
      speed: colors.ink,
      heartRate: colors.danger,
      pump: colors.ink,
      foilingShade: `${colors.accent}${dark ? '33' : '24'}`,
      glideShade: `${dark ? GLIDE.dark : GLIDE.light}66`,
      offFoil: `${colors.muted}80`,
      withoutValue: colors.muted,
      casing: colors.ground,
    }),
    [colors, dark],
  );
}
