import type { TextStyle } from 'react-native';

export const colors = {
  orange: '#f87b1b',
  /** For orange text and icons: the brand orange has too little contrast on white. */
  orangeText: '#c2410c',
  orangeTint: '#fff7ed',
  orangeHalo: 'rgba(248, 123, 27, 0.1)',
  navy: '#11224e',
  textOnNavy: '#ffffff',
  secondaryTextOnNavy: '#cbd5e1',

  page: '#f8fafc',
  card: '#ffffff',
  fill: '#f3f4f6',
  track: '#eceef2',
  border: '#e5e7eb',
  inputBorder: '#8b93a1',
  secondaryText: '#5f6775',
  backdrop: 'rgba(17, 34, 78, 0.45)',
  black: '#000000',
  transparent: 'transparent',

  glass: '#eff6ff',
  glassHatch: '#a9c1ea',

  success: '#047857',
  successTint: '#ecfdf5',
  warning: '#b45309',
  warningTint: '#fffbeb',
  error: '#b91c1c',
  errorTint: '#fef2f2',
  info: '#3730a3',
  infoTint: '#e0e7ff',
} as const;

/** Foreground and background pairs with a contrast of at least 4.5. */
export const tones = {
  neutral: { foreground: colors.secondaryText, background: colors.fill },
  brand: { foreground: colors.orangeText, background: colors.orangeTint },
  success: { foreground: colors.success, background: colors.successTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  error: { foreground: colors.error, background: colors.errorTint },
  info: { foreground: colors.info, background: colors.infoTint },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 10, control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 50,
  captureButton: 64,
  formMaxWidth: 640,
  contentMaxWidth: 1100,
  tabletMinWidth: 768,
  phoneMaxShortSide: 500,
} as const;

export const typography = {
  display: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '700' },
  subheading: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, fontWeight: '400' },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14, fontWeight: '400' },
  caption: { fontSize: 13, fontWeight: '400' },
  badge: { fontSize: 12, fontWeight: '600' },
  measurement: { fontSize: 20, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const shadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.05)',
  primaryButton: '0 4px 8px rgba(248, 123, 27, 0.3)',
  overlay: '0 8px 24px rgba(17, 34, 78, 0.25)',
} as const;
