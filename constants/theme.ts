// Exports and development scripts read these tokens, so this module imports only types.
import type { TextStyle } from 'react-native';

import type { FontFamily } from '@/types/project.types';

const LIGHT_COLOR_VALUES = {
  background: '#F7F7FB',
  surface: '#FFFFFF',
  /** The track of a segmented control, skeletons and recessed panels. */
  surfaceMuted: '#EFEEF6',
  /** The selected segment on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  borderDefault: '#E4E3EF',
  gridLine: '#EFEEF6',
  nonWorkingDay: '#F6F6FB',
  foreground: '#0F0E2A',
  foregroundSubtle: '#6B6A80',
  /** Below 4.5:1, so only for disabled controls and decoration. */
  foregroundDisabled: '#A8A7BE',
  brand: '#19235E',
  summaryTrack: '#B4B8D2',
  progressFill: '#3B82F6',
  progressComplete: '#1D9E75',
  action: '#2563EB',
  actionDestructive: '#C93231',
  /** Text and icons on `action` and `actionDestructive`. */
  onAction: '#FFFFFF',
  actionForeground: '#1D56D8',
  actionTint: '#E8EEFC',
  statusError: '#C93231',
  statusErrorTint: '#FEF2F2',
  statusSuccess: '#12795A',
  statusSuccessTint: '#E3F5EE',
  statusWarning: '#A94A14',
  statusWarningTint: '#FBEAE0',
  linkLine: '#8685A0',
  /** Toasts and tooltips. */
  inverseSurface: '#0F0E2A',
  inverseForeground: '#FFFFFF',
  inverseAction: '#8AB6FF',
  inverseWarning: '#FFC59E',
  scrim: 'rgba(15, 14, 42, 0.4)',
  swatchBorder: 'rgba(15, 14, 42, 0.14)',
};

export type ColorName = keyof typeof LIGHT_COLOR_VALUES;
export type ThemeColors = Readonly<Record<ColorName, string>>;

export const LIGHT_COLORS: ThemeColors = LIGHT_COLOR_VALUES;

export const DARK_COLORS: ThemeColors = {
  background: '#0C0D1D',
  surface: '#16182E',
  surfaceMuted: '#20233D',
  surfaceRaised: '#343860',
  borderDefault: '#2B2E4C',
  gridLine: '#20233D',
  nonWorkingDay: '#111327',
  foreground: '#F2F2FA',
  foregroundSubtle: '#A5A6C2',
  foregroundDisabled: '#62648A',
  brand: '#C9D2FF',
  summaryTrack: '#4A4F7C',
  progressFill: '#5B9BFF',
  progressComplete: '#1D9E75',
  action: '#2563EB',
  actionDestructive: '#C93231',
  onAction: '#FFFFFF',
  actionForeground: '#8AB6FF',
  actionTint: '#1B2A55',
  statusError: '#FF7B78',
  statusErrorTint: '#3A1C28',
  statusSuccess: '#4FD1A5',
  statusSuccessTint: '#12332F',
  statusWarning: '#FFA56B',
  statusWarningTint: '#3A271F',
  linkLine: '#7F82A8',
  inverseSurface: '#343860',
  inverseForeground: '#FFFFFF',
  inverseAction: '#8AB6FF',
  inverseWarning: '#FFC59E',
  scrim: 'rgba(0, 0, 0, 0.6)',
  swatchBorder: 'rgba(255, 255, 255, 0.14)',
};

export interface Theme {
  readonly colorScheme: 'light' | 'dark';
  readonly colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

/** The text color and the background of each tinted element: badges, banners, icon squares. */
export const TONES = {
  action: { foreground: 'actionForeground', tint: 'actionTint' },
  error: { foreground: 'statusError', tint: 'statusErrorTint' },
  success: { foreground: 'statusSuccess', tint: 'statusSuccessTint' },
  warning: { foreground: 'statusWarning', tint: 'statusWarningTint' },
  neutral: { foreground: 'foregroundSubtle', tint: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 10, field: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZES = {
  pageGutter: 16,
  touchTarget: 44,
  fieldHeight: 48,
  buttonHeight: 52,
  rowHeight: 52,
  tabBarHeight: 56,
  /** Forms and sheets stop growing at this width. */
  maxContentWidth: 600,
  /** Windows at least this wide use the tablet layout. */
  wideBreakpoint: 700,
  /** Windows lower than this, such as a phone in landscape, use compact headers and footers. */
  shortBreakpoint: 480,
} as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  control: '0 1px 3px rgba(15, 14, 42, 0.18)',
  floating: '0 6px 20px rgba(15, 14, 42, 0.22)',
  action: '0 6px 16px rgba(37, 99, 235, 0.35)',
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;
export const ANIMATION_DURATION_MS = 220;

/** One family name per weight, because fonts loaded at runtime ignore `fontWeight` on Android. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

/** The bundled family names behind the `fontFamily` of a task or an annotation. */
export const CHART_FONTS = {
  sans: { regular: FONTS.medium, bold: FONTS.bold },
  serif: { regular: 'SourceSerif4_500Medium', bold: 'SourceSerif4_700Bold' },
  mono: { regular: 'JetBrainsMono_500Medium', bold: 'JetBrainsMono_700Bold' },
} as const satisfies Record<FontFamily, { regular: string; bold: string }>;

export const TYPOGRAPHY = {
  pageTitle: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  statistic: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  sheetTitle: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  headerTitle: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.bold, fontSize: 15.5, lineHeight: 21 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 14.5, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  outline: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17 },
  /** `SectionLabel` converts the text to upper case. */
  sectionLabel: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17, letterSpacing: 0.3 },
  badge: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  toolLabel: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
