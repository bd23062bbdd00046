const darkColors = {
  background: '#13110f',
  gradientTop: '#634220',
  gradientMiddle: '#33241a',
  surface: '#201c18',
  card: 'rgba(26, 22, 18, 0.62)',
  scoreBackground: '#191613',
  border: 'rgba(255, 241, 222, 0.08)',
  borderHighlight: 'rgba(255, 241, 222, 0.15)',
  textPrimary: '#f6f0e5',
  textSecondary: '#b0a591',
  primary: '#f7b23b',
  primaryTint: 'rgba(247, 178, 59, 0.15)',
  onPrimary: '#271904',
  soprano: '#ff7d82',
  alto: '#c79bff',
  tenor: '#45dbb6',
  bass: '#7ea2ff',
  success: '#63d692',
  danger: '#ff8a80',
  dangerTint: 'rgba(255, 138, 128, 0.14)',
  backdrop: '#080604',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#f7f1e6',
  gradientTop: '#f0d9b4',
  gradientMiddle: '#f5e9d4',
  surface: '#fffaf0',
  card: 'rgba(255, 251, 243, 0.8)',
  scoreBackground: '#fffdf8',
  border: 'rgba(33, 27, 19, 0.1)',
  borderHighlight: 'rgba(33, 27, 19, 0.16)',
  textPrimary: '#211b13',
  textSecondary: '#62533b',
  primary: '#a8480f',
  primaryTint: 'rgba(168, 72, 15, 0.11)',
  onPrimary: '#fff7ed',
  soprano: '#b82f3a',
  alto: '#7140b8',
  tenor: '#0b7560',
  bass: '#2c52c4',
  success: '#27734a',
  danger: '#b3261e',
  dangerTint: 'rgba(179, 38, 30, 0.1)',
  backdrop: '#211b13',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const PART_COLORS = {
  melody: 'primary',
  S: 'soprano',
  A: 'alto',
  T: 'tenor',
  B: 'bass',
} as const;

/** Each file in assets/fonts is named by its PostScript name, so one name serves iOS and Android. */
export const fonts = {
  display: 'BricolageGrotesque-ExtraBold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  solfa: 'NotoSerif-Bold',
  extended: 'NotoSans-Medium',
  extendedBold: 'NotoSans-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 23, lineHeight: 29 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
  solfa: { fontFamily: fonts.solfa, fontSize: 16, lineHeight: 24 },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xs: 4,
  sm: 8,
  gap: 12,
  margin: 14,
  lg: 20,
  xl: 28,
} as const;

export const radii = {
  control: 14,
  tile: 16,
  button: 18,
  card: 22,
  dock: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  header: 60,
  tabBar: 66,
  tile: 54,
  icon: 22,
  contentMaxWidth: 680,
  wideContentMaxWidth: 1120,
} as const;
