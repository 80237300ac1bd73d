import { Platform, StyleSheet, type TextStyle, useColorScheme } from 'react-native';

// The values of LOOK.md. Screens name tokens, never colours or sizes of their own.

const light = {
  ground: '#FFFFFF',
  panel: '#F2F4F6',
  water: '#E4EDF2',
  rule: '#D9DEE3',
  ink: '#0D1319',
  muted: '#56616C',
  accent: '#D42A0C',
  onAccent: '#FFFFFF',
  good: '#0B6E47',
  warning: '#855400',
  danger: '#A50E2D',
  scrim: '#0D131980',
};
export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0B0E12',
  panel: '#171C22',
  water: '#111B23',
  rule: '#2A323B',
  ink: '#F4F6F8',
  muted: '#9BA7B3',
  accent: '#FF6242',
  onAccent: '#0B0E12',
  good: '#4CD09A',
  warning: '#F2B94B',
  danger: '#FF8FA0',
  scrim: '#000000B3',
};

const THEMES = { light: { colors: light, dark: false }, dark: { colors: dark, dark: true } };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = space.lg;
export const RADIUS = 2;
/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
export const HAIRLINE = Platform.OS === 'web' ? 1 : Math.max(StyleSheet.hairlineWidth, 0.5);
export const HEAVY_RULE = 2;
export const MAX_CONTENT_WIDTH = 640;

/** Centres a block at a readable width. */
export const column = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export const fonts = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
} as const;

const numerals = { fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const typeStyles = {
  hero: { fontFamily: fonts.condensedBold, fontSize: 64, lineHeight: 64, ...numerals },
  figure: { fontFamily: fonts.condensed, fontSize: 36, lineHeight: 40, ...numerals },
  title: { fontFamily: fonts.condensedBold, fontSize: 28, lineHeight: 32 },
  value: { fontFamily: fonts.condensed, fontSize: 22, lineHeight: 26, ...numerals },
  label: { fontFamily: fonts.condensed, fontSize: 14, lineHeight: 18, letterSpacing: 0.8, textTransform: 'uppercase' },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeStyles;

export const useTheme = () => (useColorScheme() === 'dark' ? THEMES.dark : THEMES.light);

type StyleSet = Parameters<typeof StyleSheet.create>[0];

/** A hook for styles that use colours. Both themes' sheets are made once. */
export function makeStyles<const Styles extends StyleSet>(define: (colors: Colors) => Styles) {
  const sheets = { light: StyleSheet.create(define(light)), dark: StyleSheet.create(define(dark)) };
  return function useStyles() {
    return useTheme().dark ? sheets.dark : sheets.light;
  };
}
