export const LIGHT_COLORS = {
  background: '#F3F7F7',
  surface: '#FFFFFF',
  border: '#DDE5E8',
  inputBorder: '#84979F',
  text: '#0E1F24',
  mutedText: '#566873',
  primary: '#0F766E',
  softPrimary: '#D5F3EE',
  onPrimary: '#FFFFFF',
  warning: '#B45309',
  softWarning: '#FFF8EB',
  danger: '#B91C1C',
  softDanger: '#FEF2F2',
  header: '#0F766E',
  onHeader: '#FFFFFF',
  headerTile: '#0B5E58',
  scrim: '#00000080',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0A1517',
  surface: '#132326',
  border: '#25393D',
  inputBorder: '#5A747A',
  text: '#EEF5F5',
  mutedText: '#9AB0B5',
  primary: '#4FD1C0',
  softPrimary: '#143B38',
  onPrimary: '#06201D',
  warning: '#FBBF24',
  softWarning: '#33290F',
  danger: '#F87171',
  softDanger: '#351A1C',
  header: '#0F4A45',
  onHeader: '#FFFFFF',
  headerTile: '#0A3330',
  scrim: '#000000A6',
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { input: 10, banner: 14, card: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const FONTS = {
  regular: 'Manrope_400Regular',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
} as const;
