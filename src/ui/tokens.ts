const lightPalette = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  border: '#E7E3D9',
  inputBorder: '#8A8C84',
  textPrimary: '#151A18',
  textSecondary: '#5B605B',
  textInverse: '#FFFFFF',
  primary: '#0E6E5B',
  primarySubtle: '#E2EFE9',
  danger: '#B42318',
  dangerSubtle: '#FBEAE7',
  warning: '#855400',
  warningSubtle: '#FBF0D6',
  neutralSubtle: '#EEECE5',
  switchThumb: '#FFFFFF',
  scrim: '#00000073',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkPalette: Palette = {
  background: '#0D1412',
  surface: '#18211E',
  surfaceRaised: '#212C28',
  border: '#2B3733',
  inputBorder: '#74817B',
  textPrimary: '#F3F6F4',
  textSecondary: '#A9B4AF',
  textInverse: '#0D1412',
  primary: '#7CD8BE',
  primarySubtle: '#1C3A32',
  danger: '#F49A90',
  dangerSubtle: '#3D2320',
  warning: '#EBC56C',
  warningSubtle: '#372F18',
  neutralSubtle: '#27312D',
  switchThumb: '#FFFFFF',
  scrim: '#00000099',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** One family per weight: Android can fall back to the system font when `fontWeight` is set. */
export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const textStyles = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fontFamilies.medium, fontSize: 16 },
  label: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
};

export const radii = { input: '14px', tile: '16px', card: '20px', sheet: '28px' };

export const floatingShadow = '0px 6px 18px #00000038';

export const OVERLAY_ANIMATION_MS = 180;

/** The space above the bottom inset that a floating button or a footer's button occupies. */
export const BOTTOM_ACTION_CLEARANCE = 76;
