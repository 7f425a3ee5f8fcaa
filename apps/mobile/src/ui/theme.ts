import { useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#f4f6f9',
  surface: '#ffffff',
  surfaceMuted: '#e5eaf0',
  /** The selected part of a control whose background is surfaceMuted. */
  surfaceSelected: '#ffffff',
  border: '#dde3ea',
  text: '#10202f',
  textSecondary: '#556576',
  accent: '#0b63c5',
  accentSoft: '#e0ecf9',
  success: '#127a3e',
  successSoft: '#e0f3e7',
  warning: '#9e5000',
  warningSoft: '#fdf0d5',
  danger: '#c41e1e',
  dangerSoft: '#fde8e8',
  task: '#a21caf',
  /** Text and icons on accent, success, warning, danger and task. */
  onFill: '#ffffff',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0c141c',
  surface: '#17222e',
  surfaceMuted: '#263442',
  surfaceSelected: '#475a6d',
  border: '#2c3a49',
  text: '#eef3f8',
  textSecondary: '#a0b0c0',
  accent: '#6cb2ff',
  accentSoft: '#16314e',
  success: '#55cf88',
  successSoft: '#123323',
  warning: '#f5b04c',
  warningSoft: '#3a2a10',
  danger: '#ff8a84',
  dangerSoft: '#421b1b',
  task: '#e879f9',
  onFill: '#08121c',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** The flight computer is black on white in both themes, for direct sunlight. */
export const INSTRUMENT_COLORS: Colors = { ...LIGHT_COLORS, text: '#000000', border: '#000000' };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** A colour that has a soft background to go with it. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { s: 10, m: 14, l: 16 };
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 30, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 22, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionBold: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
