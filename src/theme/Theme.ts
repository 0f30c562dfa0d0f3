import { Platform, type TextStyle } from 'react-native';

const lightColors = {
  background: '#F3F4F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEDF2',
  border: '#D9DDE6',
  borderStrong: '#858DA0',
  text: '#141824',
  textMuted: '#555D70',
  primary: '#2B3FD6',
  primarySoft: '#E6E9FD',
  onPrimary: '#FFFFFF',
  success: '#116B3C',
  successSoft: '#DFF4E7',
  warning: '#80500A',
  warningSoft: '#FCEFD3',
  danger: '#B5222B',
  dangerSoft: '#FCE5E6',
  backdrop: 'rgba(14, 16, 22, 0.48)',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#0E1016',
  surface: '#181B24',
  surfaceMuted: '#232733',
  border: '#2F3443',
  borderStrong: '#6B7389',
  text: '#ECEEF4',
  textMuted: '#A2A9BB',
  primary: '#9AA8FF',
  primarySoft: '#232A55',
  onPrimary: '#0E1230',
  success: '#67D79A',
  successSoft: '#143323',
  warning: '#F2C063',
  warningSoft: '#3A2C10',
  danger: '#FF9398',
  dangerSoft: '#42191D',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneColors: Record<
  Tone,
  { foreground: ColorToken; background: ColorToken }
> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 6, card: 10, sheet: 16, pill: 999 };

export const sizes = {
  icon: 22,
  touchTarget: 44,
  control: 48,
  listRow: 56,
  addButton: 56,
};

export const floatingShadow = '0 4px 14px rgba(14, 16, 22, 0.24)';

export const monospaceFontFamily = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  cell: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  code: { fontSize: 14, lineHeight: 20, fontFamily: monospaceFontFamily },
} satisfies Record<string, TextStyle>;

export const headerTitleStyle = {
  fontFamily: 'System',
  fontSize: typography.heading.fontSize,
  fontWeight: typography.heading.fontWeight,
};

export type TextVariant = keyof typeof typography;
