import { useMemo } from 'react';
import { useTheme } from '../../../ui/theme';

const GLIDE_SHADE = { light: '#1592E64D', dark: '#4DB8FF59' };

/** The colours that map, chart and their key share. Shades carry their opacity as a last pair of hex digits. */
export function useDataColors() {
  const { colors, dark } = useTheme();
  return useMemo(
    () => ({
      speed: colors.accent,
      heartRate: colors.ink,
      pump: colors.ink,
      foilingShade: `${colors.accent}${dark ? '24' : '17'}`,
      glideShade: dark ? GLIDE_SHADE.dark : GLIDE_SHADE.light,
      offFoil: `${colors.muted}80`,
      withoutValue: colors.muted,
      casing: colors.ground,
    }),
    [colors, dark],
  );
}

export type DataColors = ReturnType<typeof useDataColors>;
