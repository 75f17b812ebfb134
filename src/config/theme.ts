import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { DarkTheme, type Theme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

export const colors = {
  background: '#0F1115',
  card: '#17191F',
  raised: '#23252F',
  track: '#3A4050',
  primary: '#22D3EE',
  highlight: '#7FFF00',
  onAccent: '#0F1115',
  text: '#FFFFFF',
  textSecondary: '#94A3B8',
  warning: '#FACC15',
  danger: '#F87171',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  cardBorder: 'rgba(34, 211, 238, 0.1)',
  controlBorder: 'rgba(255, 255, 255, 0.15)',
  divider: 'rgba(255, 255, 255, 0.08)',
  glass: 'rgba(23, 25, 31, 0.86)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  heroStart: '#222244',
  heroEnd: '#0F2A30',
  mapLand: '#1E2536',
  mapWater: '#0E1626',
  mapRoad: '#304162',
  satelliteLand: '#2F4A2C',
  satelliteWater: '#17414F',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 14, tile: 14, button: 16, card: 20, sheet: 32, pill: 999 } as const;

export const sizes = { button: 54, field: 52, touchTarget: 44, marker: 30 } as const;

export const motion = {
  pressScale: 0.96,
  pressSpring: { damping: 15, stiffness: 300, mass: 1 },
  sheetSpring: { damping: 20, stiffness: 150, mass: 1, overshootClamping: true },
} as const;

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

/** The limit on the system's text size, for all but titles. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  headline: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  figure: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  metadata: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onAccent,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.raised,
    onSurfaceDisabled: colors.textSecondary,
    inverseSurface: colors.track,
    inverseOnSurface: colors.text,
    inversePrimary: colors.primary,
    outline: colors.controlBorder,
    outlineVariant: colors.divider,
    error: colors.danger,
    onError: colors.onAccent,
    backdrop: colors.backdrop,
    elevation: { ...MD3DarkTheme.colors.elevation, level2: colors.raised, level3: colors.card },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.highlight,
  },
};
